export type { ChannelListener, LiveClient } from './liveClient';
export { LiveProvider, useConnectionState, useLiveChannels, useLiveClient } from './LiveProvider';
export type { ConnectionState } from './socketConnection';
