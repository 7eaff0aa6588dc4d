/** Replaces the global WebSocket. A test plays the server through the simulate methods. */
export class FakeWebSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSING = 2;
  static instances = [];
  readyState = FakeWebSocket.CONNECTING;
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  simulateOpen() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  simulateFrame(events) {
    this.onmessage?.({ data: JSON.stringify(events) });
  }

  simulateClose(code = 1006) {
    this.onclose?.({ code });
  }
}
