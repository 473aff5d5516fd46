import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { ErrorMessage } from '../../ui/state-message';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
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
