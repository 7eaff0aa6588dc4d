import { test as baseTest } from './fixtures';

function createHandle(name) {
  return `${name}_${crypto.randomUUID().slice(0, 6)}`;
}

/** Ada Brooks is signed in on `page`, and Ben Carter on `secondPage`. */
export const test = baseTest.extend({
  ada: [
    async ({ page, createUser, signIn }, provide) => {
      const user = await createUser({ displayName: 'Ada Brooks', handle: createHandle('ada') });
      await provide(await signIn(page, user));
    },
    { auto: true },
  ],

  ben: async ({ secondPage, createUser, signIn }, provide) => {
    const user = await createUser({ displayName: 'Ben Carter', handle: createHandle('ben') });
    await provide(await signIn(secondPage, user));
  },

  /** Ada's circle "Saturday Four", which her friend Ben has joined. */
  circle: async ({ stack, ada, ben }, provide) => {
    const request = { id: crypto.randomUUID(), addresseeId: ben.id };
    await stack.callApi(ada.token, 'POST', '/friendships', request);
    await stack.callApi(ben.token, 'PATCH', `/friendships/${request.id}`, { status: 'accepted' });
    const circle = { id: crypto.randomUUID(), name: 'Saturday Four', inviteeIds: [ben.id] };
    await stack.callApi(ada.token, 'POST', '/circles', circle);
    await stack.callApi(ben.token, 'POST', `/circles/${circle.id}/members`);
    await provide(circle);
  },
});

export function getButton(container, name) {
  return container.getByRole('button', { name, exact: true });
}

export function getMessage(page, senderName, text) {
  return getButton(page, new RegExp(`^${senderName}, \\d`)).filter({ hasText: text });
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}
