import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useProfile, useSession, useSyncStatus } from '../../account';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format-text';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MenuRow } from '../../ui/menu-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ConfirmationSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PlanSection } from '../paywall/plan-section';
import { DeleteAccountSheet } from './delete-account-sheet';

export function SettingsScreen(): ReactElement {
  const { email } = useProfile();
  const { signOut } = useSession();
  const { unsyncedCount } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete-account' | null>(null);
  const unsyncedText = `${formatCount(unsyncedCount, 'change')} not synced yet`;

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Card padding={12}>
        <Row gap={12}>
          <IconTile icon={UserRound} tone="neutral" />
          <Column fill>
            <Text variant="bodyStrong">{email}</Text>
            <Text variant="caption" color="textSecondary">
              {unsyncedCount > 0 ? unsyncedText : 'Everything is synced'}
            </Text>
          </Column>
        </Row>
      </Card>
      <PlanSection />
      <Card padding={12}>
        <MenuRow
          icon={Siren}
          tone="danger"
          label="Emergency help"
          onPress={() => router.navigate('/emergency')}
        />
        <MenuRow
          icon={ShieldCheck}
          tone="success"
          label="Building safely"
          onPress={() => router.navigate('/safety')}
        />
        <MenuRow icon={EyeOff} label="Privacy" onPress={() => router.navigate('/privacy')} />
        <MenuRow icon={FileText} label="Terms of use" onPress={() => router.navigate('/terms')} />
      </Card>
      <Card padding={12}>
        <MenuRow
          icon={LogOut}
          tone="neutral"
          label="Sign out"
          onPress={unsyncedCount > 0 ? () => setOpenSheet('sign-out') : signOut}
        />
        <MenuRow
          icon={Trash}
          tone="danger"
          label="Delete account"
          onPress={() => setOpenSheet('delete-account')}
        />
      </Card>
      {openSheet === 'sign-out' && unsyncedCount > 0 && (
        <ConfirmationSheet
          title={unsyncedText}
          text="Signing out removes anything that is only on this phone. Stay signed in until it syncs to keep it."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete-account' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
