import type { ServerEvent } from '@marram/core';
import type { Unsubscribe } from '../services';
import { type ConnectionState, SocketConnection } from './socketConnection';

export interface ChannelListener {
  /**
   * Every channel is acknowledged, so data loaded from now on misses no event. Called again after
   * each reconnect and each "resync".
   */
  onReady?: () => void;
  /** The events of one frame. */
  onEvents?: (events: ServerEvent[], channel: string) => void;
  /** The server refused or revoked the subscription. */
  onRefused?: (channel: string) => void;
}

interface Subscription {
  channels: readonly string[];
  listener: ChannelListener;
  isReady: boolean;
}

/** Shares one socket, and one server subscription per channel, among all subscribers. */
export class LiveClient {
  readonly connection: SocketConnection;
  private readonly subscriptionsByChannel = new Map<string, Set<Subscription>>();
  private readonly acknowledgedChannels = new Set<string>();

  constructor(onStateChange: (state: ConnectionState) => void, onSessionEnd: () => void) {
    this.connection = new SocketConnection({
      onFrame: (events) => this.handleFrame(events),
      onSessionEnd,
      onStateChange: (state) => {
        this.resubscribe();
        onStateChange(state);
      },
    });
  }

  subscribe(channels: readonly string[], listener: ChannelListener): Unsubscribe {
    const subscription = { channels, listener, isReady: false };
    for (const channel of channels) {
      const subscriptions = this.subscriptionsByChannel.get(channel) ?? new Set();
      this.subscriptionsByChannel.set(channel, subscriptions.add(subscription));
      if (!this.acknowledgedChannels.has(channel)) {
        this.connection.sendFrame({ type: 'subscribe', channel });
      }
    }
    this.notifyIfReady(subscription);
    return () => this.unsubscribe(subscription);
  }

  private unsubscribe(subscription: Subscription): void {
    for (const channel of subscription.channels) {
      const subscriptions = this.subscriptionsByChannel.get(channel);
      subscriptions?.delete(subscription);
      if (subscriptions?.size !== 0) continue;
      this.subscriptionsByChannel.delete(channel);
      this.acknowledgedChannels.delete(channel);
      this.connection.sendFrame({ type: 'unsubscribe', channel });
    }
  }

  private resubscribe(): void {
    this.acknowledgedChannels.clear();
    for (const [channel, subscriptions] of this.subscriptionsByChannel) {
      for (const subscription of subscriptions) subscription.isReady = false;
      this.connection.sendFrame({ type: 'subscribe', channel });
    }
  }

  private notifyIfReady(subscription: Subscription): void {
    if (subscription.isReady) return;
    if (!subscription.channels.every((channel) => this.acknowledgedChannels.has(channel))) return;
    subscription.isReady = true;
    subscription.listener.onReady?.();
  }

  /** A frame holds one control event, or the data events of one channel. */
  private handleFrame(events: ServerEvent[]): void {
    const { type, channel } = events[0] ?? {};
    if (type === 'resync') return this.resubscribe();
    if (channel === undefined) return;

    for (const subscription of [...(this.subscriptionsByChannel.get(channel) ?? [])]) {
      if (type === 'subscribed') {
        this.acknowledgedChannels.add(channel);
        this.notifyIfReady(subscription);
      } else if (type === 'error') {
        this.acknowledgedChannels.delete(channel);
        subscription.listener.onRefused?.(channel);
      } else {
        subscription.listener.onEvents?.(events, channel);
      }
    }
  }
}
