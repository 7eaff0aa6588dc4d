import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useSelector } from 'react-redux';
import { useIsForeground, useIsOnline } from '../connectivity';
import { useServices } from '../services';
import { api } from '../api';
import { selectToken } from '../session';
import { useAppDispatch } from '../store';
import { type ChannelListener, LiveClient } from './liveClient';
import type { ConnectionState } from './socketConnection';

const LiveClientContext = createContext<LiveClient | null>(null);
const ConnectionStateContext = createContext<ConnectionState>('stopped');

/** Keeps the socket open while the user is signed in, online and in the foreground. */
export function LiveProvider({ children }: PropsWithChildren) {
  const { apiUrl } = useServices();
  const dispatch = useAppDispatch();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [connectionState, setConnectionState] = useState<ConnectionState>('stopped');
  // Refetching the profile with a dead token gets a 401, which is the one path that ends a session.
  const [client] = useState(
    () => new LiveClient(setConnectionState, () => dispatch(api.util.invalidateTags(['Me']))),
  );

  useEffect(() => {
    if (token === null || !isOnline || !isForeground) return;
    client.connection.start(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`);
    return () => client.connection.stop();
  }, [client, apiUrl, token, isOnline, isForeground]);

  return (
    <LiveClientContext value={client}>
      <ConnectionStateContext value={connectionState}>{children}</ConnectionStateContext>
    </LiveClientContext>
  );
}

export function useConnectionState(): ConnectionState {
  return use(ConnectionStateContext);
}

/** For a subscriber whose channels depend on what it loads. Others use useLiveChannels. */
export function useLiveClient(): LiveClient {
  const client = use(LiveClientContext);
  if (!client) throw new Error('useLiveClient requires a LiveProvider');
  return client;
}

/** Subscribes while the component is mounted. Neither argument needs to be memoized. */
export function useLiveChannels(channels: readonly string[], listener: ChannelListener): void {
  const client = use(LiveClientContext);
  const getListener = useEffectEvent(() => listener);
  const channelList = [...channels].sort().join(',');

  useEffect(() => {
    if (channelList === '') return;
    return client?.subscribe(channelList.split(','), {
      onReady: () => getListener().onReady?.(),
      onInterrupted: () => getListener().onInterrupted?.(),
      onEvents: (events, channel) => getListener().onEvents?.(events, channel),
      onRefused: (channel) => getListener().onRefused?.(channel),
    });
  }, [client, channelList]);
}
