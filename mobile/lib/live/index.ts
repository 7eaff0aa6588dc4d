export type { LiveClient } from './liveClient';
export { LiveProvider, useConnectionState, useLiveChannels, useLiveClient } from './LiveProvider';
