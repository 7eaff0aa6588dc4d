import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { expect, expectNoSeriousAxeViolations } from './support/fixtures';
import { getButton, getMessage, sendMessage, test } from './support/social';
import { createCourseFeed, createFeedSlot, setClocksToMorning } from './support/teeSheets';

async function searchForGolfer(page, golfer) {
  await getButton(page, 'Add friend').click();
  await page.getByRole('searchbox', { name: 'Name or handle' }).fill(golfer.handle);
}

test('check 8: a request cancelled before its reply arrives is never left pending', async ({
  page,
  secondPage,
  stack,
  ada,
  ben,
}) => {
  await Promise.all([page.goto('/circle'), secondPage.goto('/circle')]);
  // The server receives the request, and its reply is held until after the cancellation.
  const heldReply = new Promise((resolve) => {
    void page.route('**/friendships', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    });
  });

  await searchForGolfer(page, ben);
  await getButton(page, 'Add Ben Carter').click();
  const releaseReply = await heldReply;
  await expect(getButton(secondPage, 'Accept Ada Brooks')).toBeVisible();
  await expect(getButton(secondPage, 'Notifications, 1 unread')).toBeVisible();
  await expectNoSeriousAxeViolations(secondPage);

  await getButton(page, 'Cancel request to Ben Carter').click();
  await expect(getButton(secondPage, 'Accept Ada Brooks')).toBeHidden();
  await expect(getButton(secondPage, 'Notifications')).toBeVisible();
  await releaseReply();
  await expect(getButton(page, 'Add Ben Carter')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  expect(
    await stack.db.queryRows(sql`SELECT status FROM friendships WHERE requester_id = ${ada.id}`),
  ).toEqual([{ status: 'cancelled' }]);
});

test('check 9: a mention in a circle raises a push that opens the conversation', async ({
  page,
  secondPage,
  ben,
}) => {
  await Promise.all([page.goto('/circle'), secondPage.goto('/circle')]);
  await searchForGolfer(page, ben);
  await getButton(page, 'Add Ben Carter').click();
  await getButton(secondPage, 'Accept Ada Brooks').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'New circle').click();
  await page.getByLabel('Circle name').fill('Saturday Four');
  await page.getByRole('checkbox', { name: 'Ben Carter' }).click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Create circle').click();
  await getButton(secondPage, 'Join Saturday Four').click();
  await expect(page.getByText('2 members')).toBeVisible();

  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.pressSequentially('@B');
  await getButton(page, 'Mention Ben Carter').click();
  await page.keyboard.type('tee at 9?');
  await getButton(page, 'Send').click();

  await getButton(secondPage, /^Marram.*Ada Brooks mentioned you in Saturday Four/).click();
  await expect(getMessage(secondPage, 'Ada Brooks', `@${ben.handle} tee at 9?`)).toBeVisible();
  await expectNoSeriousAxeViolations(secondPage);
});

test('a tee time sent to a circle says whether it is still open', async ({
  page,
  secondPage,
  stack,
  circle,
}) => {
  const date = await setClocksToMorning(stack, [page, secondPage]);
  const position = { lat: 44.06, lng: -121.31 };
  const club = await insertClub(stack.db, { name: 'Juniper Butte Golf Club', ...position });
  const feed = await createCourseFeed(stack, await insertCourse(stack.db, club));
  await feed.sendDay(date, [createFeedSlot('07:40')]);
  await page.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
  await Promise.all([page.goto('/tee-times'), secondPage.goto(`/conversation/${circle.id}`)]);

  await getButton(page, /^7:40 am/).click();
  await getButton(page, 'Send to a circle').click();
  await page.getByLabel('Note').fill('This one?');
  await page.getByRole('radio', { name: 'Saturday Four' }).click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Send').click();

  await expect(getMessage(page, 'You', 'This one?')).toBeVisible();
  await expect(getButton(secondPage, /7:40 am, Juniper Butte.*Still open/)).toBeVisible();
  await feed.patchDay(date, { remove: ['07:40'] });
  await expect(getButton(secondPage, /7:40 am, Juniper Butte.*No longer open/)).toBeVisible();
});

test('messages written while one member is offline arrive once each after a reconnect', async ({
  page,
  secondPage,
  circle,
}) => {
  const pages = [page, secondPage];
  await Promise.all(pages.map((memberPage) => memberPage.goto(`/conversation/${circle.id}`)));
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(page, 'From the 14th');
  await expect(page.getByText('Pending sync')).toBeVisible();
  await sendMessage(secondPage, 'From the clubhouse');
  await expect(getMessage(secondPage, 'You', 'From the clubhouse')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Pending sync')).toBeHidden();
  for (const memberPage of pages) {
    // The list is inverted, so the newest message comes first.
    await expect(getButton(memberPage, /m: From the/)).toHaveText([/14th/, /clubhouse/]);
  }
});

test('a busy conversation makes one notification, and its history loads by paging', async ({
  page,
  stack,
  ben,
  circle,
}) => {
  for (let number = 1; number <= 60; number += 1) {
    const message = { id: crypto.randomUUID(), text: `Message ${number}.` };
    await stack.callApi(ben.token, 'POST', `/conversations/${circle.id}/messages`, message);
  }
  await page.goto('/circle');
  await expect(getButton(page, /^Saturday Four, 60 unread/)).toBeVisible();
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /^60 messages in Saturday Four/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, /^60 messages in Saturday Four/).click();

  await getMessage(page, 'Ben Carter', 'Message 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'Ben Carter', 'Message 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Saturday Four, Ben Carter: Message 60.')).toBeVisible();
});

test("a removed member's open conversation closes", async ({ page, secondPage, circle }) => {
  const path = `/conversation/${circle.id}`;
  await Promise.all([page.goto(path), secondPage.goto(path)]);
  await sendMessage(page, 'Welcome');
  await expect(getMessage(secondPage, 'Ada Brooks', 'Welcome')).toBeVisible();

  await getButton(page, 'Members').click();
  await expect(getButton(page, /^Ben Carter/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, /^Ben Carter/).click();
  await getButton(page, 'Remove from circle').click();
  await getButton(
    page.getByRole('dialog', { name: 'Remove Ben Carter?' }),
    'Remove from circle',
  ).click();

  await expect(secondPage.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await expect(getMessage(secondPage, 'Ada Brooks', 'Welcome')).toBeHidden();
});

test('a message is reported and its sender blocked', async ({ page, stack, ben, circle }) => {
  const message = { id: crypto.randomUUID(), text: 'Buy my clubs' };
  await stack.callApi(ben.token, 'POST', `/conversations/${circle.id}/messages`, message);
  await page.goto(`/conversation/${circle.id}`);

  await getMessage(page, 'Ben Carter', message.text).click();
  await getButton(page, 'Report message').click();
  await page.getByRole('radio', { name: /spam/i }).click();
  await getButton(page, /^Send report/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(
    await stack.db.queryRows(
      sql`SELECT reason FROM message_reports WHERE message_id = ${message.id}`,
    ),
  ).toEqual([{ reason: 'spam' }]);

  await getMessage(page, 'Ben Carter', message.text).click();
  await getButton(page, 'Block').click();
  await getButton(page.getByRole('dialog', { name: 'Block Ben Carter?' }), 'Block').click();
  await expect(page.getByText('Hidden, because you blocked this golfer')).toBeVisible();
});

test('the messages of a deleted account show "deleted user"', async ({
  page,
  stack,
  ben,
  circle,
}) => {
  const message = { id: crypto.randomUUID(), text: 'See you on the tee' };
  await stack.callApi(ben.token, 'POST', `/conversations/${circle.id}/messages`, message);
  await page.goto(`/conversation/${circle.id}`);
  await expect(getMessage(page, 'Ben Carter', message.text)).toBeVisible();

  await stack.callApi(ben.token, 'DELETE', '/me');
  await expect(page.getByText('deleted user')).toBeVisible();
  await expect(page.getByText(message.text)).toHaveCount(0);
});
