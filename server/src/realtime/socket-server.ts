import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context.js';
import { limits } from '../limits.js';
import { Connection } from './connection.js';
import { ConnectionRegistry } from './connection-registry.js';
import { handleFrame } from './frame-handler.js';

export const HEARTBEAT_INTERVAL_MS = 30_000;

export interface SocketServer {
  /** Drops every socket and resolves when the frames in progress have finished. */
  stop(): Promise<void>;
}

/** Serves the WebSocket at `/ws`, and forwards the event bus to this process's sockets. */
export function startSocketServer(context: Context, httpServer: Server): SocketServer {
  const registry = new ConnectionRegistry();
  const connections = new Set<Connection>();
  const pendingFrames = new Set<Promise<void>>();

  function acceptSocket(socket: WebSocket): void {
    const connection = new Connection(socket, context.clock);
    connections.add(connection);

    // Frames are handled in order. The socket is paused meanwhile, which bounds their queue.
    let lastFrame = Promise.resolve();
    socket.on('message', (data) => {
      socket.pause();
      const frame = lastFrame
        .then(() => handleFrame(context, registry, connection, String(data)))
        .finally(() => {
          pendingFrames.delete(frame);
          if (frame === lastFrame) socket.resume();
        });
      pendingFrames.add(frame);
      lastFrame = frame;
    });
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', (error) => context.logger.info({ error }, 'socket error'));
    socket.on('close', () => {
      connections.delete(connection);
      if (connection.identity) registry.remove(connection.identity.memberId, connection);
    });
  }

  const webSocketServer = new WebSocketServer({
    server: httpServer,
    path: '/ws',
    maxPayload: limits.requestBodyBytes,
    clientTracking: false,
  }).on('connection', acceptSocket);
  const unsubscribe = context.eventBus.subscribe((message) => registry.dispatch(message));
  const heartbeat = setInterval(() => {
    for (const connection of connections) connection.checkHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(heartbeat);
      unsubscribe();
      webSocketServer.close();
      for (const connection of connections) connection.terminate();
      await Promise.all(pendingFrames);
    },
  };
}
