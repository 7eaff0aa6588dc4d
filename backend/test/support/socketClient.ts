import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 10_000;

/** Connects to /ws and records every event. The socket closes when the test ends. */
export async function openSocket(server, token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?token=${token}`);
  const events = [];
  socket.on('message', (frame) => events.push(...JSON.parse(String(frame))));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));

  /** Resolves to the first event, from index `startIndex` on, that has the `expected` fields. */
  function waitForEvent(expected, startIndex = 0) {
    const matcher = expect.objectContaining(expected);
    return vi.waitUntil(
      () => events.slice(startIndex).find((event) => matcher.asymmetricMatch(event)),
      { timeout: EVENT_TIMEOUT_MS, interval: 5 },
    );
  }

  /** Resolves to the server's reply: a "subscribed" or an "error" event. */
  function subscribe(channel) {
    sendFrame({ type: 'subscribe', channel });
    return waitForEvent({ channel }, events.length);
  }

  return { socket, events, closeCode, sendFrame, waitForEvent, subscribe };
}
