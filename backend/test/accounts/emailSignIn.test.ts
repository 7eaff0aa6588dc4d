import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { accountJobs } from '../../src/jobs/accounts';
import { hashSecret, verifySecret } from '../../workers/secrets';
import { startTestServer } from '../support/testServer';

const PASSWORD = 'correct horse battery';
const MIN_BCRYPT_COST = 4;

const server = await startTestServer();
const peerServer = await startTestServer({ peer: server });
const strictServer = await startTestServer({ environment: { REQUESTS_PER_MINUTE: '2' } });

afterEach(() => {
  server.setTime(null);
  vi.restoreAllMocks();
});

const createEmail = () => `${randomUUID()}@marram.test`;
const getWrongCode = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');
const signIn = (body, target = server) => target.anonymous.post('/auth/email', body);

async function requestCode(email, target = server) {
  const { status } = await target.anonymous.post('/auth/email/code', { email });
  expect(status).toBe(202);
  return /\b\d{6}\b/.exec(target.mails.at(-1).text)[0];
}

async function signUp(email, password?) {
  return (await signIn({ email, code: await requestCode(email), password })).body;
}

function createPasswordUser() {
  return server.createUser({
    passwordHash: hashSecret({ secret: PASSWORD, cost: MIN_BCRYPT_COST }),
  });
}

/** Sends `count` requests at once, alternating between the servers. Resolves to the statuses. */
async function signInConcurrently(count, body) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => signIn(body, index % 2 ? server : peerServer)),
  );
  return responses.map(({ status }) => status).sort();
}

function expireQuarterHourLimits() {
  return server.db.execute(sql`UPDATE rate_limits SET expire = 0 WHERE key LIKE '%quarter_hour%'`);
}

describe('mailed codes', () => {
  test('a code creates an account with an empty display name', async () => {
    const email = createEmail();
    const { token } = await signUp(email);
    expect((await server.createClient(token).get('/me')).body).toMatchObject({
      email,
      displayName: '',
    });
  });

  test('requesting a code creates no account', async () => {
    const email = createEmail();
    await requestCode(email);
    expect(await server.db.queryRows(sql`SELECT FROM users WHERE email = ${email}`)).toEqual([]);
  });

  test('case and surrounding spaces in the address select the same account', async () => {
    const user = await server.createUser({ email: "ada.o'neil+golf@marram.test" });
    const code = await requestCode(" Ada.O'Neil+Golf@Marram.TEST ");
    const { body } = await signIn({ email: "ADA.O'NEIL+GOLF@marram.test\n", code });
    expect(body.user.id).toBe(user.id);
  });

  test('a code pasted with spaces is accepted', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect((await signIn({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` })).status).toBe(
      200,
    );
  });

  test('the response and the mail are the same for known and unknown addresses', async () => {
    const outcomes = [];
    for (const email of [(await server.createUser()).email, createEmail()]) {
      const { status, body } = await server.anonymous.post('/auth/email/code', { email });
      outcomes.push({ status, body, text: server.mails.at(-1).text.replace(/\d{6}/, '') });
    }
    expect(outcomes[0]).toEqual(outcomes[1]);
  });

  test.each([
    'golfer',
    'golfer@marram',
    'a@marram.test, b@marram.test',
    'a@marram.test\nBcc: b@marram.test',
  ])('the address %j gets 400', async (email) => {
    expect((await server.anonymous.post('/auth/email/code', { email })).status).toBe(400);
  });

  test('a wrong code does not use the error code that ends a session', async () => {
    const email = createEmail();
    const response = await signIn({ email, code: getWrongCode(await requestCode(email)) });
    expect(response).toMatchObject({ status: 401, body: { error: { code: 'wrong_code' } } });
  });

  test("a code does not open another address's account", async () => {
    const user = await server.createUser();
    const code = await requestCode(createEmail());
    expect((await signIn({ email: user.email, code })).status).toBe(401);
  });

  test('only one of several concurrent requests can use a code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect(await signInConcurrently(4, { email, code })).toEqual([200, 401, 401, 401]);
  });

  test.each([
    ['2027-05-01T12:09:59Z', 200],
    ['2027-05-01T12:10:00Z', 401],
  ])('a code mailed at 12:00 and used at %s gets %i', async (time, expectedStatus) => {
    const email = createEmail();
    server.setTime('2027-05-01T12:00:00Z');
    const code = await requestCode(email);
    server.setTime(time);
    expect((await signIn({ email, code })).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses the correct code gets %i', async (guessCount, expectedStatus) => {
    const email = createEmail();
    const code = await requestCode(email);
    await signInConcurrently(guessCount, { email, code: getWrongCode(code) });
    expect((await signIn({ email, code })).status).toBe(expectedStatus);
  });

  test('a code is stored as a bcrypt hash', async () => {
    const email = createEmail();
    await requestCode(email);
    const row = await server.db.queryRow(sql`SELECT * FROM sign_in_codes WHERE email = ${email}`);
    expect(row.codeHash).toMatch(/^\$2b\$/);
  });

  test('an SMTP failure gets 503', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    const response = await server.anonymous.post('/auth/email/code', { email: createEmail() });
    expect(response).toMatchObject({ status: 503, body: { error: { code: 'mail_failed' } } });
  });

  test('the scheduled jobs delete expired codes and keep the others', async () => {
    const [expiredEmail, currentEmail] = [createEmail(), createEmail()];
    server.setTime('2020-01-01T00:00:00Z');
    await requestCode(expiredEmail);
    server.setTime(null);
    await requestCode(currentEmail);
    for (const job of accountJobs) await job.run(server.context);
    const rows = await server.db.queryRows(
      sql`SELECT email FROM sign_in_codes WHERE email IN (${expiredEmail}, ${currentEmail})`,
    );
    expect(rows).toEqual([{ email: currentEmail }]);
  });
});

describe('passwords', () => {
  test('a password given with the code signs in later', async () => {
    const email = createEmail();
    const { user } = await signUp(email, PASSWORD);
    expect((await signIn({ email, password: PASSWORD })).body.user.id).toBe(user.id);
  });

  test('signing in with a code alone keeps the password and the other sessions', async () => {
    const user = await createPasswordUser();
    await signUp(user.email);
    expect((await signIn({ email: user.email, password: PASSWORD })).status).toBe(200);
    expect((await user.api.get('/me')).status).toBe(200);
  });

  test('a new password ends the other sessions', async () => {
    const user = await createPasswordUser();
    await user.api.get('/me');
    await signUp(user.email, 'a different password');
    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('a password that is reset while it is being checked does not sign in', async () => {
    const user = await createPasswordUser();
    vi.spyOn(server.context.workers, 'runTask').mockImplementationOnce(async () => {
      await signUp(user.email, 'a different password');
      return true;
    });
    expect((await signIn({ email: user.email, password: PASSWORD })).status).toBe(401);
  });

  test('a short new password is refused without using up the code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect((await signIn({ email, code, password: 'short' })).status).toBe(400);
    expect((await signIn({ email, code })).status).toBe(200);
  });

  test('an address alone gets 400', async () => {
    expect((await signIn({ email: (await server.createUser()).email })).status).toBe(400);
  });

  test.each([
    ['a wrong password', createPasswordUser],
    ['an account without a password', () => server.createUser()],
    ['an unknown address', () => ({ email: createEmail() })],
  ])('%s gets the wrong_password error', async (_name, createAccount) => {
    const response = await signIn({ email: (await createAccount()).email, password: 'a guess' });
    expect(response).toMatchObject({ status: 401, body: { error: { code: 'wrong_password' } } });
  });

  test('an unknown address costs the same bcrypt work as a known one', async () => {
    const { user } = await signUp(createEmail(), PASSWORD);
    const runTask = vi.spyOn(server.context.workers, 'runTask').mockResolvedValue(false);
    for (const email of [user.email, createEmail()]) await signIn({ email, password: 'a guess' });
    const costTwelveHash = expect.stringMatching(/^\$2b\$12\$.{53}$/);
    expect(runTask.mock.calls.map((call) => call[2].secretHash)).toEqual([
      costTwelveHash,
      costTwelveHash,
    ]);
  });

  test('passwords that differ only after 72 bytes do not match', () => {
    const prefix = '⛳'.repeat(24);
    const secretHash = hashSecret({ secret: `${prefix}a`, cost: MIN_BCRYPT_COST });
    expect(verifySecret({ secret: `${prefix}a`, secretHash })).toBe(true);
    expect(verifySecret({ secret: `${prefix}b`, secretHash })).toBe(false);
  });

  test('composed and decomposed accents are the same password', () => {
    const secretHash = hashSecret({ secret: 'caf\u00e9 au lait', cost: MIN_BCRYPT_COST });
    expect(verifySecret({ secret: 'cafe\u0301 au lait', secretHash })).toBe(true);
  });
});

describe('limits', () => {
  test('wrong codes count across codes and servers', async () => {
    const email = createEmail();
    for (const target of [server, peerServer]) {
      await signInConcurrently(5, { email, code: getWrongCode(await requestCode(email, target)) });
    }
    expect((await signIn({ email, code: await requestCode(email) })).status).toBe(429);
  });

  test('only 10 of 30 concurrent password guesses are checked', async () => {
    const { email } = await createPasswordUser();
    const statuses = await signInConcurrently(30, { email, password: 'a guess' });
    expect(statuses).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  });

  test.each([
    [1, 200],
    [3, 429],
  ])(
    'after %i quarter hours of 10 wrong guesses the password gets %i',
    async (periodCount, expectedStatus) => {
      const { email } = await createPasswordUser();
      for (let index = 0; index < periodCount; index += 1) {
        await signInConcurrently(10, { email, password: 'a guess' });
        await expireQuarterHourLimits();
      }
      expect((await signIn({ email, password: PASSWORD })).status).toBe(expectedStatus);
    },
  );

  test('correct passwords do not count toward the limit', async () => {
    const { email } = await createPasswordUser();
    await signInConcurrently(10, { email, password: PASSWORD });
    expect((await signIn({ email, password: PASSWORD })).status).toBe(200);
  });

  test('a user at the password limit can still sign in with a code', async () => {
    const user = await createPasswordUser();
    await signInConcurrently(11, { email: user.email, password: 'a guess' });
    expect((await signUp(user.email)).user.id).toBe(user.id);
  });

  test('an address receives at most 10 codes an hour', async () => {
    const email = createEmail();
    await Promise.all(
      Array.from({ length: 12 }, () => server.anonymous.post('/auth/email/code', { email })),
    );
    expect(server.mails.filter((mail) => mail.to === email)).toHaveLength(10);
  });

  test('one IP address cannot mail codes to unlimited addresses', async () => {
    await requestCode(createEmail(), strictServer);
    await requestCode(createEmail(), strictServer);
    const { status } = await strictServer.anonymous.post('/auth/email/code', {
      email: createEmail(),
    });
    expect(status).toBe(429);
  });
});

test('the log contains no address, code, password or token', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const { body } = await signIn({ email, code, password: PASSWORD });
  const secretPattern = new RegExp(`\\b(${[email, code, PASSWORD, body.token].join('|')})\\b`);
  expect(server.logLines.join('')).not.toMatch(secretPattern);
});
