import { Id, MAX_JSON_BODY_BYTES } from '@capsule/contract';
import { type } from 'arktype';
import type { Context, Env } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './ApiError.ts';

const JsonText = type('string.json.parse');
const utf8Decoder = new TextDecoder();

type InputSchema<Value> = (data: unknown) => Value | type.errors;

function parseInput<Value>(schema: InputSchema<Value>, data: unknown): Value {
  const value = schema(data);
  if (value instanceof type.errors) throw new ApiError('invalid_input', value.summary);
  return value;
}

async function assertBodySize(context: Context, maxSizeBytes: number): Promise<void> {
  const rejectBody = (): never => {
    throw new ApiError('body_too_large', `The request body exceeds ${maxSizeBytes} bytes`);
  };
  const contentLength = context.req.header('Content-Length');
  // bodyLimit converts the body to a Web Stream, a cost that only a chunked body has to pay.
  if (contentLength === undefined) {
    const limitBody = bodyLimit({ maxSize: maxSizeBytes, onError: rejectBody });
    await limitBody(context as Context<Env, string>, async () => {});
  } else if (Number(contentLength) > maxSizeBytes) {
    rejectBody();
  }
}

/** Reads a whole body into memory. A client that disconnects meanwhile is not a server fault. */
export async function readBody(context: Context, maxSizeBytes: number): Promise<Buffer> {
  try {
    await assertBodySize(context, maxSizeBytes);
    return Buffer.from(await context.req.arrayBuffer());
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_input', 'The request body ended early');
  }
}

/** An empty body counts as an empty object. */
export async function readJsonBody<Value>(
  context: Context,
  schema: InputSchema<Value>,
): Promise<Value> {
  const text = utf8Decoder.decode(await readBody(context, MAX_JSON_BODY_BYTES));
  const json = JsonText(text || '{}');
  if (json instanceof type.errors) throw new ApiError('invalid_input', 'The body must be JSON');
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
