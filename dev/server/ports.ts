import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpListener {
  port: number;
  close(): Promise<void>;
}

/** Port 0 selects a free port. An undefined host listens on every interface. */
export async function listenOnPort(
  handler: RequestListener | undefined,
  port: number,
  host: string | undefined,
): Promise<HttpListener> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** For a server whose PUBLIC_URL must hold its port before it starts. */
export async function findFreePort(): Promise<number> {
  const listener = await listenOnPort(undefined, 0, '127.0.0.1');
  await listener.close();
  return listener.port;
}
