export { LiveProvider, useConnectionState, useLiveChannels, useLiveClient } from './LiveProvider';
