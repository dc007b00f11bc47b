/** Checks the shape, not `instanceof Error`: Node's core errors can belong to another realm. */
export function hasSystemErrorCode(error: unknown, ...codes: string[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string' &&
    codes.includes(error.code)
  );
}
