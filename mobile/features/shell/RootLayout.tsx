import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ToastHost } from '../../components';
import { selectIsRestoringSession, selectUser } from '../../lib/session';
import { colors, fonts } from '../../lib/theme';

const FONT_ASSETS = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.line,
    notification: colors.accent,
  },
};

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestoringSession = useSelector(selectIsRestoringSession);
  const user = useSelector(selectUser);
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoringSession;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={user !== null && user.displayName !== ''}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.displayName === ''}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
