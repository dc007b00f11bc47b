import { Id, MAX_JSON_BODY_BYTES } from '@capsule/contract';
import { type } from 'arktype';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './ApiError.ts';

type InputSchema<Value> = (data: unknown) => Value | type.errors;

function parseInput<Value>(schema: InputSchema<Value>, data: unknown): Value {
  const value = schema(data);
  if (value instanceof type.errors) throw new ApiError('invalid_input', value.summary);
  return value;
}

/** Call before reading a body into memory. */
export async function assertBodySize(context: Context, maxSizeBytes: number): Promise<void> {
  const rejectBody = (): never => {
    throw new ApiError('body_too_large', `The request body exceeds ${maxSizeBytes} bytes`);
  };
  const contentLength = context.req.header('Content-Length');
  // bodyLimit converts the body to a Web Stream, a cost that only a chunked body has to pay.
  if (contentLength === undefined) {
    await bodyLimit({ maxSize: maxSizeBytes, onError: rejectBody })(context, async () => {});
  } else if (Number(contentLength) > maxSizeBytes) {
    rejectBody();
  }
}

export async function readJsonBody<Value>(
  context: Context,
  schema: InputSchema<Value>,
): Promise<Value> {
  await assertBodySize(context, MAX_JSON_BODY_BYTES);
  const json = await context.req.json<unknown>().catch(() => {
    throw new ApiError('invalid_input', 'The request body must be JSON');
  });
  return parseInput(schema, json);
}

export function readQuery<Value>(context: Context, schema: InputSchema<Value>): Value {
  return parseInput(schema, context.req.query());
}

/** A malformed id names no resource, so it is a 404. */
export function readIdParameter(context: Context, name: string): string {
  const id = Id(context.req.param(name));
  if (id instanceof type.errors) throw new ApiError('not_found', `${name} must be a UUID`);
  return id;
}
