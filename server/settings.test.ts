import { expect, test } from 'vitest';

import { loadSettings } from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres:///mudroom',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Mudroom <hello@example.com>',
  PUBLIC_URL: 'https://mudroom.example/',
  SECRET_KEY: 'k'.repeat(32),
};

test('accepts the required settings alone', () => {
  expect(loadSettings(VALID_ENVIRONMENT)).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://mudroom.example' });
});

test.each([
  ['DATABASE_URL', ' ', 'is required'],
  ['SMTP_URL', 'mail.example.com', 'must be an smtp://'],
  ['PUBLIC_URL', 'http://mudroom.example', 'must use https://'],
  ['PUBLIC_URL', 'mudroom', 'must be an https://'],
  ['SECRET_KEY', 'short', 'must be at least 32'],
  ['TRUST_PROXY', 'true', 'must be the number of proxies'],
  ['SMS_URL', 'http://sms.example', 'must use https://'],
  ['PORT', 'eighty', 'must be a port number'],
])('names %s when it is %j', (name, value, expectedProblem) => {
  expect(() => loadSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} ${expectedProblem}`);
});
