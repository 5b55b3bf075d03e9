import type { BusMessage } from '../adapters/event-bus.js';
import { serializeEvent, type Connection } from './connection.js';
import type { ServerEvent } from './events.schemas.js';

const MAX_CONNECTIONS_PER_MEMBER = 10;

/** The authenticated connections of this process, by member. */
export class ConnectionRegistry {
  private readonly connectionsByMember = new Map<string, Connection[]>();

  /** Past the limit, the member's oldest connection is closed. */
  add(memberId: string, connection: Connection): void {
    const connections = [...this.list(memberId), connection];
    if (connections.length > MAX_CONNECTIONS_PER_MEMBER) {
      connections.shift()?.close({ status: 429, code: 'rate_limited' });
    }
    this.connectionsByMember.set(memberId, connections);
  }

  remove(memberId: string, connection: Connection): void {
    const connections = this.list(memberId).filter((other) => other !== connection);
    if (connections.length === 0) this.connectionsByMember.delete(memberId);
    else this.connectionsByMember.set(memberId, connections);
  }

  dispatch(message: BusMessage): void {
    switch (message.type) {
      case 'deliver':
        return this.deliver(message.memberIds, message.event);
      case 'disconnect':
        return this.disconnect(message.memberId, message.sessionId);
      case 'disconnectAll':
        return this.disconnectAll();
    }
  }

  private deliver(memberIds: string[], event: ServerEvent): void {
    const connections = memberIds.flatMap((memberId) => this.list(memberId));
    if (connections.length === 0) return;
    const frame = serializeEvent(event);
    for (const connection of connections) connection.sendFrame(frame);
  }

  private disconnect(memberId: string, sessionId?: string): void {
    for (const connection of this.list(memberId)) {
      const isAffected = !sessionId || sessionId === connection.identity?.sessionId;
      if (isAffected) connection.closeAsUnauthorized();
    }
  }

  private disconnectAll(): void {
    for (const connection of [...this.connectionsByMember.values()].flat()) {
      connection.close({ status: 503, code: 'service_unavailable' });
    }
  }

  private list(memberId: string): Connection[] {
    return this.connectionsByMember.get(memberId) ?? [];
  }
}
