import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { ActiveProjectSection } from './active-project-section';
import { ScanCard } from './scan-card';
import { ShortcutCards } from './shortcut-cards';
import { UnfinishedScanCallout } from './unfinished-scan-callout';

export function HomeScreen(): ReactElement {
  return (
    <Screen gap={12}>
      <TabHeader
        title={'What shall we\nbuild today?'}
        action={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <ScanCard />
      <UnfinishedScanCallout />
      <ActiveProjectSection />
      <ShortcutCards />
    </Screen>
  );
}
