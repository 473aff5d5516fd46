import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AccountProvider, useSession } from '../../account';
import { useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';
import { useAppFonts } from '../../ui/use-app-fonts';

export function RootLayout(): ReactElement {
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <AccountProvider>
        <RootStack />
      </AccountProvider>
    </ThemeProvider>
  );
}

function RootStack(): ReactElement | null {
  const { status } = useSession();
  const isReady = useAppFonts() && status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ToastProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signed-in'}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed-out'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ToastProvider>
  );
}
