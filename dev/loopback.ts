export const LOOPBACK_HOST = '127.0.0.1';

export function isLoopbackUrl(url: string): boolean {
  return URL.canParse(url) && ['localhost', LOOPBACK_HOST].includes(new URL(url).hostname);
}
