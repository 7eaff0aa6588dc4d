import { AxeBuilder } from '@axe-core/playwright';
import { findUser } from '@marram/backend/db/users';
import { createSession } from '@marram/backend/services/sessionStore';
import { insertUser } from '@marram/dev/database/rowFactories';
import { getCatalogueDirectory, getSampleWorldTemplate } from '@marram/dev/database/templates';
import { test as baseTest, expect } from '@playwright/test';
import { startStack } from './stack';

const TEMPLATE_BUILD_TIMEOUT_MS = 600_000;

// Chromium itself logs these for failed requests and for software WebGL.
const BROWSER_MESSAGES = /Failed to load resource|WebSocket connection to|GL Driver Message/;

/** Runs in the page before the bundle, and stores a session as a completed sign-in does. */
function storeSession({ token, user }) {
  if (sessionStorage.getItem('hasStoredSession')) return;
  sessionStorage.setItem('hasStoredSession', 'true');
  localStorage.setItem('marram.session', JSON.stringify({ token, userId: user.id }));
  localStorage.setItem(`marram/${user.id}/state/1/session`, JSON.stringify({ user }));
}

export const test = baseTest.extend({
  /** "sample", or "real" for the catalogue in CATALOGUE_DIR. Set it per file with test.use. */
  catalogue: ['sample', { option: true, scope: 'worker' }],
  fontScale: [1, { option: true }],

  /** Shared by the worker's tests, so each test creates the users and rows that it changes. */
  stack: [
    async ({ catalogue }, provide) => {
      const catalogueDirectory = catalogue === 'real' ? getCatalogueDirectory() : undefined;
      const stack = await startStack(await getSampleWorldTemplate(catalogueDirectory));
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: TEMPLATE_BUILD_TIMEOUT_MS },
  ],

  baseURL: ({ stack }, provide) => provide(stack.appUrl),

  /** Points a browser context at the stack. The test fails if the app logs an error or a warning. */
  prepareContext: async ({ stack, fontScale }, provide) => {
    const problems = [];
    await provide(async (context) => {
      context.on('weberror', (webError) => problems.push(webError.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !BROWSER_MESSAGES.test(message.text())) problems.push(message.text());
      });
      await context.addInitScript((config) => (globalThis.marramDevConfig = config), {
        apiUrl: stack.apiUrl,
        standInUrl: stack.standInUrl,
        fontScale,
      });
    });
    stack.setTime(null);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },

  /** A page in a separate browser context, for a second user. */
  secondPage: async ({ browser, prepareContext }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
  },

  /** createUser(columns?) resolves to a new users row with a session `token`. */
  createUser: ({ stack }, provide) =>
    provide(async (columns) => {
      const user = await insertUser(stack.db, columns);
      return { ...user, token: await createSession(stack.db, user.id) };
    }),

  /** signIn(page, user?) before page.goto opens the app as that user, by default a new one. */
  signIn: ({ stack, createUser }, provide) =>
    provide(async (page, existingUser) => {
      const user = existingUser ?? (await createUser());
      const token = await createSession(stack.db, user.id);
      await page.addInitScript(storeSession, { token, user: await findUser(stack.db, user.id) });
      return user;
    }),
});

export async function expectNoSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html.slice(0, 200)) }));
  expect(seriousViolations).toEqual([]);
}

export { expect };
