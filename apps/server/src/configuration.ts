import { type } from 'arktype';

import type { PushConfiguration } from './push/createNotificationGateway.ts';

export const BYTES_PER_GIGABYTE = 1024 ** 3;
export const DEFAULT_STORAGE_QUOTA_GB = 20;
export const DEFAULT_MAX_REQUESTS_PER_MINUTE = 3000;

const HttpUrl = type('string.url').and(/^https?:\/\//i);
const PositiveNumber = type('string.numeric.parse').to('number > 0');
const ProxyAddress = type("'loopback' | 'linklocal' | 'uniquelocal'").or(
  /^[\da-f]*[.:][\da-f.:]+(\/\d+)?$/i,
);
const ProxyList = type('string').pipe(
  (list) => list.split(/[\s,]+/).filter(Boolean),
  ProxyAddress.array(),
);

const Environment = type({
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('8787'),
  HOST: "string = '127.0.0.1'",
  PUBLIC_URL: HttpUrl.pipe((url) => url.replace(/\/+$/, '')),
  DATA_DIRECTORY: 'string',
  TOKEN_SECRET: 'string >= 32',
  SMTP_URL: type('string.url').and(/^smtps?:\/\//i),
  MAIL_FROM: /@/,
  STORAGE_QUOTA_GB: PositiveNumber.default(String(DEFAULT_STORAGE_QUOTA_GB)),
  MAX_REQUESTS_PER_MINUTE: PositiveNumber.default(String(DEFAULT_MAX_REQUESTS_PER_MINUTE)),
  TRUST_PROXY: ProxyList.default(''),
  'APNS_KEY_PATH?': 'string',
  'APNS_KEY_ID?': 'string',
  'APNS_TEAM_ID?': 'string',
  'APNS_TOPIC?': 'string',
  'FCM_SERVICE_ACCOUNT_PATH?': 'string',
  'SENTRY_DSN?': HttpUrl,
  'WEATHER_API_URL?': HttpUrl,
  '+': 'delete',
});

export type Configuration = typeof Environment.infer & { push: PushConfiguration };

function readApnsConfiguration(variables: typeof Environment.infer): PushConfiguration['apns'] {
  const names = ['APNS_KEY_PATH', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;
  const [keyPath, keyId, teamId, topic] = names.map((name) => variables[name]);
  if (keyPath && keyId && teamId && topic) return { keyPath, keyId, teamId, topic };
  const missingNames = names.filter((name) => !variables[name]);
  if (missingNames.length === names.length) return undefined;
  throw new Error(`${missingNames.join(', ')} must be set together with the other APNS_ variables`);
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const variables = Environment(Object.fromEntries(nonEmptyEntries));
  if (variables instanceof type.errors) throw new Error(variables.summary);

  const serviceAccountPath = variables.FCM_SERVICE_ACCOUNT_PATH;
  const fcm = serviceAccountPath ? { serviceAccountPath } : undefined;
  return { ...variables, push: { apns: readApnsConfiguration(variables), fcm } };
}
