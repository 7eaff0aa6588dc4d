import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ConnectivityProvider } from '../../lib/connectivity';
import { i18n } from '../../lib/i18n';
import { LiveProvider } from '../../lib/live';
import { type Services, ServicesContext } from '../../lib/services';
import type { AppStore } from '../../lib/store/createStore';
import { colors } from '../../lib/theme';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
            <KeyboardProvider>
              <ConnectivityProvider>
                <LiveProvider>{children}</LiveProvider>
              </ConnectivityProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
