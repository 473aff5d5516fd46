import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PurchaseProvider } from '../paywall/purchase-provider';

/** Puts the tabs under a deep link's screen, so that Back leads to Home. */
export const accountLayoutSettings = { anchor: '(tabs)' };

export function AccountLayout(): ReactElement {
  return (
    <PurchaseProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </PurchaseProvider>
  );
}
