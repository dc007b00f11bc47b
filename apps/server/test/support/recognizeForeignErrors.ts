/**
 * Jest runs each file in its own realm, where errors from Node and from native addons are not
 * `instanceof Error`. Hono would then rethrow them instead of calling its error handler.
 */
function hasErrorPrototype(value: unknown): boolean {
  const prototype = typeof value === 'object' && value !== null && Object.getPrototypeOf(value);
  return (
    Boolean(prototype) && (prototype.constructor?.name === 'Error' || hasErrorPrototype(prototype))
  );
}

Object.defineProperty(Error, Symbol.hasInstance, {
  value(this: ErrorConstructor, value: unknown) {
    if (this === Error) return hasErrorPrototype(value);
    return Function.prototype[Symbol.hasInstance].call(this, value);
  },
});
