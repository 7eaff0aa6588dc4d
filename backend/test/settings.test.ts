import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../src/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/marram',
  PORT: '4000',
  PUBLIC_URL: 'https://api.marram.test/',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'hello@marram.test',
  MEDIA_DIR: 'media',
};

test('the six required variables are enough', () => {
  expect(parseSettings(settingsSchema, REQUIRED_VARIABLES)).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: 'https://api.marram.test',
    GOOGLE_CLIENT_IDS: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('the error for an empty %s names it', (name) => {
  const environment = { ...REQUIRED_VARIABLES, [name]: '' };
  expect(() => parseSettings(settingsSchema, environment)).toThrow(`${name} is not set. Set it to`);
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'api.marram.test'],
  ['SMTP_URL', 'https://mail.marram.test'],
  ['REQUESTS_PER_MINUTE', '0'],
])('the error for %s=%s names the variable', (name, value) => {
  const environment = { ...REQUIRED_VARIABLES, [name]: value };
  expect(() => parseSettings(settingsSchema, environment)).toThrow(`${name} is invalid`);
});
