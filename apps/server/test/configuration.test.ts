import { readConfiguration } from '../src/configuration.ts';

const VALID_ENVIRONMENT = {
  PUBLIC_URL: 'https://capsule.example.com/',
  DATA_DIRECTORY: '/var/lib/capsule',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Capsule <hello@example.com>',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(readConfiguration(VALID_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: [],
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readConfiguration(VALID_ENVIRONMENT).PUBLIC_URL).toBe('https://capsule.example.com');
});

it('treats an empty optional variable as unset', () => {
  expect(readConfiguration({ ...VALID_ENVIRONMENT, SENTRY_DSN: '' }).SENTRY_DSN).toBeUndefined();
});

it.each([
  ['TOKEN_SECRET', undefined],
  ['TOKEN_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'capsule.example.com'],
  ['SMTP_URL', 'https://smtp.example.com'],
  ['MAIL_FROM', 'Capsule'],
  ['STORAGE_QUOTA_GB', '0'],
  ['TRUST_PROXY', 'true'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfiguration({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});

it('names the missing APNs variables', () => {
  const environment = { ...VALID_ENVIRONMENT, APNS_KEY_PATH: 'key.p8', APNS_KEY_ID: 'ABC' };
  expect(() => readConfiguration(environment)).toThrow('APNS_TEAM_ID, APNS_TOPIC');
});

it('does not print a rejected secret', () => {
  const environment = { ...VALID_ENVIRONMENT, TOKEN_SECRET: 'hunter2' };
  expect(() => readConfiguration(environment)).toThrow(/^(?!.*hunter2)/s);
});
