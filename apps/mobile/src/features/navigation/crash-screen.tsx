import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { ErrorMessage } from '../../ui/state-message';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // An error during launch would otherwise stay behind the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ErrorMessage
        title="Oops, something came loose"
        text="Your saved parts and projects are safe."
        onRetry={retry}
      />
    </Screen>
  );
}
