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
        {/* From iOS 26 a swipe anywhere goes back, such as a child's swipe to turn the page. */}
        <Stack.Screen name="guide/[id]" options={{ fullScreenGestureEnabled: false }} />
        {/* A swipe would skip the offer to subtract the used materials. */}
        <Stack.Screen name="completion/[id]" options={{ gestureEnabled: false }} />
        {/* All pages of a rescue share this route, so a swipe would discard the answers. */}
        <Stack.Screen name="rescue/[id]" options={{ gestureEnabled: false }} />
      </Stack>
    </PurchaseProvider>
  );
}
