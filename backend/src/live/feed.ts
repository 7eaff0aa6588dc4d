import type { AppContext } from '../context';

export interface ChannelPublisher {
  hasSubscribers(channel: string): boolean;
  /** The channels that start with "<prefix>:" and have a subscriber on this server. */
  getChannels(prefix: string): string[];
  getSubscribedUserIds(channel: string): string[];
  /** The channels to which `userId` is subscribed on this server. */
  getUserChannels(userId: string): string[];
  /**
   * Sends one frame to this server's subscribers of `channel`, or only to those of them who are in
   * `recipientIds`. Each event gains `channel`.
   */
  publish<Event extends { type: string }>(
    channel: string,
    events: readonly Event[],
    recipientIds?: readonly string[],
  ): void;
  /** Ends one user's subscriptions to `channel` on this server. */
  revokeSubscription(channel: string, userId: string): void;
}

/** The family of channels whose names start with "<prefix>:". */
export interface LiveFeed {
  prefix: string;
  /** Runs before a subscription is acknowledged. Throws an ApiError to refuse it. */
  authorize(channel: string, userId: string): void | Promise<void>;
}

/** Called once per server, before the LISTEN connection opens. Subscribe to changes here. */
export type LiveFeedFactory = (context: AppContext, publisher: ChannelPublisher) => LiveFeed;
