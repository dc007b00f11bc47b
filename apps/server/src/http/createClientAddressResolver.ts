import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import resolveProxiedAddress from 'proxy-addr';

/** One IPv6 subscriber owns a whole /64, so the prefix identifies the client. */
function normalizeAddress(text: string): string {
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return address.toNormalizedString().split(':').slice(0, 4).join(':');
}

/**
 * `trustedProxies` holds addresses, CIDR ranges, `loopback`, `linklocal` or `uniquelocal`.
 * `X-Forwarded-For` is believed only as far as those proxies wrote it.
 */
export function createClientAddressResolver(
  trustedProxies: string[],
): (context: Context) => string {
  const isTrusted = resolveProxiedAddress.compile(trustedProxies);
  return (context) =>
    normalizeAddress(resolveProxiedAddress((context.env as HttpBindings).incoming, isTrusted));
}
