import type { Connection } from './connection';
import type { ChannelPublisher } from './feed';

type ConnectionIndex = Map<string, Set<Connection>>;

function addToIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  index.set(key, (index.get(key) ?? new Set<Connection>()).add(connection));
}

function removeFromIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  const connections = index.get(key);
  connections?.delete(connection);
  if (connections?.size === 0) index.delete(key);
}

/** This server's connections and their subscriptions. */
export class ChannelRegistry implements ChannelPublisher {
  private readonly connectionsByUser: ConnectionIndex = new Map();
  private readonly subscribersByChannel: ConnectionIndex = new Map();

  addConnection(connection: Connection): void {
    addToIndex(this.connectionsByUser, connection.session.userId, connection);
  }

  removeConnection(connection: Connection): void {
    connection.channels.forEach((channel) => this.removeSubscription(channel, connection));
    removeFromIndex(this.connectionsByUser, connection.session.userId, connection);
  }

  getConnections(): Connection[] {
    return [...this.connectionsByUser.values()].flatMap((connections) => [...connections]);
  }

  getUserConnections(userId: string): Connection[] {
    return [...(this.connectionsByUser.get(userId) ?? [])];
  }

  getUserChannels(userId: string): string[] {
    return [...new Set(this.getUserConnections(userId).flatMap(({ channels }) => [...channels]))];
  }

  addSubscription(channel: string, connection: Connection): void {
    addToIndex(this.subscribersByChannel, channel, connection);
    connection.channels.add(channel);
  }

  removeSubscription(channel: string, connection: Connection): void {
    removeFromIndex(this.subscribersByChannel, channel, connection);
    connection.channels.delete(channel);
  }

  hasSubscribers(channel: string): boolean {
    return this.subscribersByChannel.has(channel);
  }

  getChannels(prefix: string): string[] {
    return [...this.subscribersByChannel.keys()].filter((name) => name.startsWith(`${prefix}:`));
  }

  getSubscribedUserIds(channel: string): string[] {
    return [...new Set(this.getSubscribers(channel).map(({ session }) => session.userId))];
  }

  publish<Event extends { type: string }>(
    channel: string,
    events: readonly Event[],
    recipientIds?: readonly string[],
  ): void {
    if (!this.hasSubscribers(channel)) return;
    const frame = Buffer.from(JSON.stringify(events.map((event) => ({ ...event, channel }))));
    for (const connection of this.getSubscribers(channel)) {
      if (!recipientIds || recipientIds.includes(connection.session.userId)) {
        connection.sendFrame(frame);
      }
    }
  }

  revokeSubscription(channel: string, userId: string): void {
    for (const connection of this.getSubscribers(channel)) {
      if (connection.session.userId !== userId) continue;
      this.removeSubscription(channel, connection);
      const message = 'You no longer have access to this.';
      connection.sendEvent({ type: 'error', channel, code: 'forbidden', message });
    }
  }

  private getSubscribers(channel: string): Connection[] {
    return [...(this.subscribersByChannel.get(channel) ?? [])];
  }
}
