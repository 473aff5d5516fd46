import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flame from 'lucide-react-native/icons/flame';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { useIsCompact } from '../../ui/use-is-compact';
import { getEmergencyNumbers } from './emergency-numbers';

const EMERGENCY_CASES = [
  {
    icon: CircleDot,
    title: 'Button cell, magnet or water bead',
    detail: 'Possibly swallowed, or in the nose or ear',
    actions: [
      'Get emergency care now, even with no symptoms. A button cell can burn within two hours.',
      'Do not make the child vomit.',
    ],
  },
  { icon: Siren, title: 'Choking', actions: ['Call the emergency number.'] },
  {
    icon: Flame,
    title: 'Burn',
    actions: ['Cool it under running water for 20 minutes.', 'Use no ice or cream.'],
  },
  {
    icon: BatteryWarning,
    title: 'Battery fluid',
    detail: 'On the skin or in an eye',
    actions: ['Rinse at once with running water.', 'Get medical help for eyes or mouth.'],
  },
];

export function EmergencyScreen(): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Emergency help" subtitle="If in doubt, call now" />}
      gap={12}
    >
      <CallButtons />
      {EMERGENCY_CASES.map(({ icon, title, detail, actions }) => (
        <Card key={title}>
          <Row gap={12}>
            <IconTile icon={icon} tone="danger" />
            <Column fill>
              <Heading variant="subheading">{title}</Heading>
              {detail !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
          <BulletList items={actions} />
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        This is general first-aid guidance. It does not replace medical advice.
      </Text>
    </Screen>
  );
}

function CallButtons(): ReactElement {
  const { device } = useServices();
  const showToast = useShowToast();
  // On a narrow screen the icon would wrap a number at its hyphen.
  const isCompact = useIsCompact();
  const emergencyNumbers = getEmergencyNumbers(device.getRegionCode());

  function callNumber(number: string): void {
    device
      .openUrl(`tel:${number}`)
      .catch(() => showToast({ text: `Dial ${number} from any phone.` }));
  }

  if (emergencyNumbers.length === 0) {
    return (
      <Callout
        tone="danger"
        icon={Phone}
        title="Call your local emergency number"
        text="Don’t wait for symptoms."
      />
    );
  }
  return (
    <Column gap={8}>
      {emergencyNumbers.map(({ name, number }, index) => (
        <Button
          key={number}
          label={`${name}: ${number}`}
          icon={isCompact ? undefined : Phone}
          variant={index === 0 ? 'danger' : 'secondary'}
          onPress={() => callNumber(number)}
        />
      ))}
    </Column>
  );
}
