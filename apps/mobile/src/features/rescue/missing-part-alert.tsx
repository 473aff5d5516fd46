import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';

export function MissingPartAlert(): ReactElement {
  return (
    <Callout
      tone="danger"
      icon={Siren}
      title="Battery or magnet missing?"
      text="It may have been swallowed. Act now."
      onPress={() => router.navigate('/emergency')}
    />
  );
}
