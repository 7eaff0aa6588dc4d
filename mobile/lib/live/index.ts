export type { ChannelListener } from './liveClient';
export { LiveProvider, useConnectionState, useLiveChannels } from './LiveProvider';
export type { ConnectionState } from './socketConnection';
