import { FREE_LIMITS } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface PartLimitSheetProps {
  unsavedNames: string[];
  continueLabel: string;
  onContinue: () => void;
  onUpgrade: () => void;
  /** Also called before `onContinue` and `onUpgrade`. */
  onClose: () => void;
}

/** Names the items of a batch that did not fit into a free Parts Box. */
export function PartLimitSheet({
  unsavedNames,
  continueLabel,
  onContinue,
  onUpgrade,
  onClose,
}: PartLimitSheetProps): ReactElement {
  function closeSheet(nextAction: () => void): void {
    onClose();
    nextAction();
  }

  return (
    <Sheet title="Your Parts Box is full" onClose={onClose}>
      <Text color="textSecondary">
        The free plan holds {FREE_LIMITS.partCount} parts, so we didn’t save:
      </Text>
      <Card>
        <BulletList items={unsavedNames.map(capitalizeText)} />
      </Card>
      <Column gap={8}>
        <Button label="Get more room with Pro" onPress={() => closeSheet(onUpgrade)} />
        <Button label={continueLabel} variant="secondary" onPress={() => closeSheet(onContinue)} />
      </Column>
    </Sheet>
  );
}
