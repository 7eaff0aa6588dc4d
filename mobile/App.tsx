import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppProviders } from './features/shell/AppProviders';
import { featureSlices } from './features/shell/featureSlices';
import type { Services } from './lib/services';
import { restoreSession } from './lib/session';
import { createStore } from './lib/store/createStore';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services, featureSlices));
  useEffect(() => void store.dispatch(restoreSession()), [store]);

  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
