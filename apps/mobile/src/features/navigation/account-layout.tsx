import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Puts the tabs under a deep link's screen, so that Back leads to Home. */
export const accountLayoutSettings = { anchor: '(tabs)' };

export function AccountLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
