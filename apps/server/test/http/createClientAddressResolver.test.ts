import { createClientAddressResolver } from '../../src/http/createClientAddressResolver.ts';

function resolveAddress(trustedProxies, remoteAddress, forwardedFor) {
  const incoming = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } };
  return createClientAddressResolver(trustedProxies)({ env: { incoming } });
}

it('ignores X-Forwarded-For when no proxy is trusted', () => {
  expect(resolveAddress([], '127.0.0.1', '203.0.113.9')).toBe('127.0.0.1');
});

it('uses the entry that the trusted proxy added, not one sent by the client', () => {
  expect(resolveAddress(['loopback'], '127.0.0.1', '198.51.100.1, 203.0.113.9')).toBe(
    '203.0.113.9',
  );
});

it('unwraps an IPv4-mapped address', () => {
  expect(resolveAddress([], '::ffff:203.0.113.9')).toBe('203.0.113.9');
});

it('treats an IPv6 /64 as one client', () => {
  expect(resolveAddress([], '2001:db8:0:1::1')).toBe(resolveAddress([], '2001:db8:0:1:ffff::2'));
});
