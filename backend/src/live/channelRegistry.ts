import type { Connection } from './connection';
import type { ChannelPublisher } from './feed';

/** This server's subscriptions, indexed by channel. */
export class ChannelRegistry implements ChannelPublisher {
  private readonly subscribersByChannel = new Map<string, Set<Connection>>();

  addSubscription(channel: string, connection: Connection): void {
    const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
    this.subscribersByChannel.set(channel, subscribers.add(connection));
    connection.channels.add(channel);
  }

  removeSubscription(channel: string, connection: Connection): void {
    const subscribers = this.subscribersByChannel.get(channel);
    subscribers?.delete(connection);
    if (subscribers?.size === 0) this.subscribersByChannel.delete(channel);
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

  publish<Event extends { type: string }>(channel: string, events: readonly Event[]): void {
    const frame = Buffer.from(JSON.stringify(events.map((event) => ({ ...event, channel }))));
    for (const connection of this.getSubscribers(channel)) connection.sendFrame(frame);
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
