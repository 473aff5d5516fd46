import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from './platform/services';
import { ServicesContext } from './platform/services-context';

const routeModules = require.context('./app', true, /\.tsx$/);

// RootLayout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routeModules} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
