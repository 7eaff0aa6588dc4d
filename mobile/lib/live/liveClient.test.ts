import { SESSION_ENDED_CLOSE_CODE } from '@marram/core';
import { FakeWebSocket } from '../../test/fakeWebSocket';
import { LiveClient } from './liveClient';

const getSocket = () => FakeWebSocket.getLatest();
const acknowledge = (channel) => getSocket().simulateFrame([{ type: 'subscribed', channel }]);

let client;
let onSessionEnd;

function subscribe(...channels) {
  const listener = {
    onReady: jest.fn(),
    onInterrupted: jest.fn(),
    onEvents: jest.fn(),
    onRefused: jest.fn(),
  };
  return { ...listener, unsubscribe: client.subscribe(channels, listener) };
}

/** Closes the socket, and returns the time until the next connection attempt. */
function measureReconnectDelay() {
  const closedAt = Date.now();
  getSocket().simulateClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  onSessionEnd = jest.fn();
  client = new LiveClient(jest.fn(), onSessionEnd);
  client.connection.start('wss://api.marram.test/ws');
  getSocket().simulateOpen();
});

afterEach(() => {
  client.connection.stop();
  jest.mocked(Math.random).mockRestore();
});

describe('connection', () => {
  test('the reconnect delay doubles up to 30 s', () => {
    const delays = Array.from({ length: 8 }, measureReconnectDelay);
    expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test('a received frame resets the reconnect delay', () => {
    measureReconnectDelay();
    getSocket().simulateOpen();
    getSocket().simulateFrame([{ type: 'pong' }]);
    expect(measureReconnectDelay()).toBe(500);
  });

  test('a socket that ignores a ping is dropped', () => {
    jest.advanceTimersByTime(20_000);
    expect(getSocket()).toMatchObject({ sentFrames: [{ type: 'ping' }], isClosed: true });
    expect(client.connection.state).toBe('backoff');
  });

  test('a socket that answers a ping stays open', () => {
    jest.advanceTimersByTime(15_000);
    getSocket().simulateFrame([{ type: 'pong' }]);
    jest.advanceTimersByTime(10_000);
    expect(client.connection.state).toBe('open');
  });

  test('a handshake times out after 15 s', () => {
    measureReconnectDelay();
    jest.advanceTimersByTime(15_000);
    expect(client.connection.state).toBe('backoff');
  });

  test('an unreadable frame causes a reconnect', () => {
    getSocket().onmessage({ data: '<html>' });
    expect(client.connection.state).toBe('backoff');
  });

  test('nothing is sent on a socket that is closing', () => {
    getSocket().readyState = FakeWebSocket.CLOSING;
    subscribe('a');
    expect(getSocket().sentFrames).toEqual([]);
  });

  test('an ended session is reported and not retried', () => {
    getSocket().simulateClose(SESSION_ENDED_CLOSE_CODE);
    jest.advanceTimersByTime(60_000);
    expect(onSessionEnd).toHaveBeenCalledTimes(1);
    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});

describe('subscriptions', () => {
  test('onReady waits for every channel', () => {
    const { onReady } = subscribe('a', 'b');
    acknowledge('a');
    expect(onReady).not.toHaveBeenCalled();
    acknowledge('b');
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('the reply to a cancelled subscription does not acknowledge a later one', () => {
    subscribe('a').unsubscribe();
    const { onReady } = subscribe('a');
    acknowledge('a');
    expect(onReady).not.toHaveBeenCalled();
    acknowledge('a');
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a channel stays subscribed until its last subscriber leaves', () => {
    const first = subscribe('a');
    acknowledge('a');
    const second = subscribe('a');
    first.unsubscribe();
    expect(getSocket().sentFrames).toEqual([{ type: 'subscribe', channel: 'a' }]);
    second.unsubscribe();
    expect(getSocket().sentFrames.at(-1)).toEqual({ type: 'unsubscribe', channel: 'a' });
  });

  test("a frame reaches only its channel's subscribers", () => {
    const [first, second] = [subscribe('a'), subscribe('b')];
    const events = [{ type: 'message', channel: 'a' }];
    getSocket().simulateFrame(events);
    expect(first.onEvents).toHaveBeenCalledWith(events, 'a');
    expect(second.onEvents).not.toHaveBeenCalled();
  });

  test('a request that a closed socket never answered is sent again', () => {
    const { onReady } = subscribe('a');
    measureReconnectDelay();
    getSocket().simulateOpen();
    expect(getSocket().sentFrames).toEqual([{ type: 'subscribe', channel: 'a' }]);
    acknowledge('a');
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('"resync" interrupts a subscription until it is acknowledged again', () => {
    const { onReady, onInterrupted } = subscribe('a');
    acknowledge('a');
    getSocket().simulateFrame([{ type: 'resync' }]);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
    acknowledge('a');
    expect(onReady).toHaveBeenCalledTimes(2);
  });

  test('a refused channel is reported and never ready', () => {
    const { onReady, onRefused } = subscribe('a');
    getSocket().simulateFrame([{ type: 'error', channel: 'a', code: 'forbidden' }]);
    expect(onRefused).toHaveBeenCalledWith('a');
    expect(onReady).not.toHaveBeenCalled();
  });
});
