import type { ServerEvent } from '@marram/core';
import type { Unsubscribe } from '../services';
import { type ConnectionState, SocketConnection } from './socketConnection';

export interface ChannelListener {
  /**
   * Every channel is acknowledged, so data loaded from now on misses no event. Called again after
   * each reconnect and each "resync".
   */
  onReady?: () => void;
  /** Events can be missed from now until the next onReady. */
  onInterrupted?: () => void;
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
  /** The subscribe frames that the server has not answered, by channel. */
  private readonly pendingReplyCounts = new Map<string, number>();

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
      if (!this.acknowledgedChannels.has(channel)) this.requestChannel(channel);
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
    if (this.connection.state !== 'open') this.pendingReplyCounts.clear();
    for (const [channel, subscriptions] of this.subscriptionsByChannel) {
      for (const subscription of subscriptions) this.notifyInterrupted(subscription);
      this.requestChannel(channel);
    }
  }

  private requestChannel(channel: string): void {
    if (this.connection.state !== 'open') return;
    this.pendingReplyCounts.set(channel, (this.pendingReplyCounts.get(channel) ?? 0) + 1);
    this.connection.sendFrame({ type: 'subscribe', channel });
  }

  /** Only the last reply acknowledges: an unsubscribe frame can follow an earlier request. */
  private recordReply(channel: string, isAccepted: boolean): void {
    const remainingCount = (this.pendingReplyCounts.get(channel) ?? 1) - 1;
    if (remainingCount > 0) this.pendingReplyCounts.set(channel, remainingCount);
    else this.pendingReplyCounts.delete(channel);

    if (isAccepted && remainingCount === 0 && this.subscriptionsByChannel.has(channel)) {
      this.acknowledgedChannels.add(channel);
    } else {
      this.acknowledgedChannels.delete(channel);
    }
  }

  private notifyInterrupted(subscription: Subscription): void {
    if (!subscription.isReady) return;
    subscription.isReady = false;
    subscription.listener.onInterrupted?.();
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
    if (type === 'subscribed' || type === 'error') this.recordReply(channel, type === 'subscribed');

    for (const subscription of [...(this.subscriptionsByChannel.get(channel) ?? [])]) {
      if (type === 'subscribed') {
        this.notifyIfReady(subscription);
      } else if (type === 'error') {
        this.notifyInterrupted(subscription);
        subscription.listener.onRefused?.(channel);
      } else {
        subscription.listener.onEvents?.(events, channel);
      }
    }
  }
}
