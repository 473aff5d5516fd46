import type { TroubleshootingEntry } from '@kids-stem/domain';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';

export function HelpLinks({
  troubleshooting,
}: {
  troubleshooting: TroubleshootingEntry[];
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row justify="space-evenly" gap={0} wrap>
      <TextButton label="Not working?" icon={LifeBuoy} onPress={() => setIsSheetOpen(true)} />
      <TextButton
        label="Emergency"
        icon={Siren}
        color="textSecondary"
        onPress={() => router.navigate('/emergency')}
      />
      {isSheetOpen && (
        <Sheet title="Let’s fix it" onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">
            Engineers’ first tries often go wrong too. Which one sounds like yours?
          </Text>
          {troubleshooting.map(({ problem, fix }) => (
            <Card key={problem}>
              <Row gap={12} align="flex-start">
                <IconTile icon={Wrench} />
                <Column fill gap={4}>
                  <Heading variant="subheading">{problem}</Heading>
                  <Text>{fix}</Text>
                </Column>
              </Row>
            </Card>
          ))}
        </Sheet>
      )}
    </Row>
  );
}
