import { MAX_MESSAGE_LENGTH } from '@marram/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorReply } from '../../test/fakeApi';
import { FakeWebSocket } from '../../test/fakeWebSocket';
import { renderApp } from '../../test/renderApp';
import { TEST_USER } from '../../test/testStore';

const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const PEER = { id: createId(2), displayName: 'Ben Carter', handle: 'ben', photoUrl: null };
const CONVERSATION = { id: createId(3), circle: null, peer: PEER, members: [TEST_USER, PEER] };
const CHANNEL = `conversation:${CONVERSATION.id}`;
const SCREEN_PATH = `/conversation/${CONVERSATION.id}`;
const API_PATH = `/conversations/${CONVERSATION.id}`;

function createMessage(sequence, fields = {}) {
  return {
    id: createId(100 + sequence),
    conversationId: CONVERSATION.id,
    sequence,
    senderId: PEER.id,
    sender: PEER,
    text: `Text ${sequence}`,
    mentions: [],
    teeTime: null,
    sentAt: '2027-05-13T15:00:00Z',
    ...fields,
  };
}

/** The server's latest page is whatever `storedMessages` holds at the time of the request. */
function renderConversation({
  storedMessages = [],
  getPage = () => ({ messages: [...storedMessages], erasureCount: 0 }),
  handleSend = null,
  path = SCREEN_PATH,
  services = {},
}) {
  const handlers = {
    [`GET ${API_PATH}`]: CONVERSATION,
    [`GET ${API_PATH}/messages`]: getPage,
    [`POST ${API_PATH}/messages`]: handleSend,
  };
  return renderApp(path, { handlers, services });
}

async function runAndSettle(callback) {
  await act(async () => callback());
  await act(() => jest.advanceTimersByTimeAsync(1500));
}

function acknowledgeSubscription() {
  return runAndSettle(() => {
    FakeWebSocket.getLatest().simulateOpen();
    FakeWebSocket.getLatest().simulateFrame([{ type: 'subscribed', channel: CHANNEL }]);
  });
}

function deliverMessage(message) {
  const event = { type: 'message', channel: CHANNEL, message };
  return runAndSettle(() => FakeWebSocket.getLatest().simulateFrame([event]));
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Send')));
}

/** Oldest first. The list is inverted, so it renders the newest first. */
function getShownTexts() {
  return screen
    .getAllByLabelText(/: Text \d+$/)
    .map(({ props }) => props.accessibilityLabel.split(': ')[1])
    .reverse();
}

test('a push that launched the app opens its conversation', async () => {
  const pushGateway = {
    register: () => () => undefined,
    onNotification(handler) {
      handler({ targetRef: SCREEN_PATH });
      return () => undefined;
    },
  };
  const { getPathname } = await renderConversation({ path: '/', services: { pushGateway } });
  expect(getPathname()).toBe(SCREEN_PATH);
});

test('a message stored before the subscription was acknowledged is shown', async () => {
  const storedMessages = [createMessage(1)];
  await renderConversation({ storedMessages });
  storedMessages.push(createMessage(2));
  await acknowledgeSubscription();
  expect(getShownTexts()).toEqual(['Text 1', 'Text 2']);
});

test('a gap in the live messages is filled from the server', async () => {
  const storedMessages = [createMessage(1)];
  await renderConversation({ storedMessages });
  await acknowledgeSubscription();
  storedMessages.push(createMessage(2), createMessage(3));
  await deliverMessage(createMessage(3));
  expect(getShownTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test('a sent message that the socket delivers before the reply is shown once', async () => {
  const handleSend = jest.fn(() => new Promise(() => undefined));
  await renderConversation({ handleSend });
  await acknowledgeSubscription();
  await sendText('On my way');
  await deliverMessage(createMessage(1, handleSend.mock.lastCall[0].body));
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('a refused message keeps its text and can be sent again', async () => {
  const handleSend = jest
    .fn(({ body }) => createMessage(1, body))
    .mockReturnValueOnce(createErrorReply(409, 'Refused'));
  await renderConversation({ handleSend });
  await sendText('Text 1');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Retry')));
  expect(getShownTexts()).toEqual(['Text 1']);
});

test('a message that is refused for its length is shown as not sent', async () => {
  await renderConversation({ handleSend: createErrorReply(400, 'Too long') });
  await sendText('a'.repeat(MAX_MESSAGE_LENGTH + 1));
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test.each([
  { erasureCount: 0, expectedTexts: ['Text 1', 'Text 2'] },
  { erasureCount: 1, expectedTexts: ['Text 2'] },
])(
  'with an older page loaded, a reload with erasureCount $erasureCount shows $expectedTexts',
  async ({ erasureCount, expectedTexts }) => {
    const getPage = jest.fn(({ params }) => ({
      messages: [createMessage(params?.before ? 1 : 2)],
      erasureCount: 0,
    }));
    await renderConversation({ getPage });
    const loadOlderButton = await screen.findByLabelText('Load earlier messages');
    await runAndSettle(() => fireEvent.press(loadOlderButton));

    getPage.mockReturnValue({ messages: [createMessage(2)], erasureCount });
    await acknowledgeSubscription();
    expect(getShownTexts()).toEqual(expectedTexts);
  },
);

test("the composer's text is kept when the screen is left", async () => {
  await renderConversation({});
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');
  await runAndSettle(() => router.replace('/notifications'));
  await runAndSettle(() => router.push(SCREEN_PATH));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});
