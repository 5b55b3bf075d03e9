import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy in front of `targetUrl`, with which a test drops its own connections only. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isDisconnected = false;
  let disconnectPattern: RegExp | null = null;

  function disconnect() {
    isDisconnected = true;
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (isDisconnected) return void client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    client.on('data', (chunk) =>
      disconnectPattern?.test(chunk.toString()) ? disconnect() : upstream.write(chunk),
    );
    upstream.pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        client.destroy();
        upstream.destroy();
      });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    disconnect();
    proxy.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Drops the open connections and resets new ones, until `restore`. */
    disconnect,
    /** Disconnects when a client sends data that matches `pattern`; that data is not forwarded. */
    disconnectOnMatch: (pattern: RegExp) => void (disconnectPattern = pattern),
    restore() {
      isDisconnected = false;
      disconnectPattern = null;
    },
  };
}
