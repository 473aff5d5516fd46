import type { CandidatePart } from '@kids-stem/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useAccount, useParts } from '../../account';
import { deriveId } from '../../storage/create-id';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { capitalizeText, formatCount } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { OptionCard } from '../../ui/option-card';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { TitledText } from '../../ui/titled-text';
import { useIsTextLarge } from '../../ui/use-is-text-large';
import { useLocalEdit } from '../../ui/use-local-edit';
import { useSelection } from '../../ui/use-selection';
import { OutcomePage, type OutcomeProps } from './outcome-pages';
import { UnlockedProjects } from './unlocked-projects';

type RescuedPart = CandidatePart & { id: string; source: 'rescue' };

export function ReusePage(props: OutcomeProps): ReactElement {
  const { id: rescueId, candidateParts } = props.rescue;
  const storedPartIds = new Set(useParts().map(({ id }) => id));
  const isTextLarge = useIsTextLarge();
  const [isChoosingMore, setIsChoosingMore] = useState(false);

  // A derived id keeps a reopened rescue, on any device, from saving the same part twice.
  const parts = candidateParts.map((part): RescuedPart => ({
    ...part,
    id: deriveId(rescueId, part.materialId),
    source: 'rescue',
  }));
  const savedParts = parts.filter(({ id }) => storedPartIds.has(id));
  const unsavedParts = parts.filter(({ id }) => !storedPartIds.has(id));

  if (savedParts.length === 0 || isChoosingMore) {
    return (
      <PartChoicePage {...props} parts={unsavedParts} onSaved={() => setIsChoosingMore(false)} />
    );
  }
  return (
    <OutcomePage {...props} title="In your Parts Box">
      <Card padding={12}>
        {savedParts.map((part) => (
          <Row key={part.id} gap={12}>
            <MaterialPicture materialId={part.materialId} size={48} />
            <Column fill>
              <Text variant="bodyStrong">{formatPart(part)}</Text>
            </Column>
            {!isTextLarge && <Tag tone="success" icon={Check} label="Saved" />}
          </Row>
        ))}
        {unsavedParts.length > 0 && (
          <TextButton label="Save more parts" onPress={() => setIsChoosingMore(true)} />
        )}
      </Card>
      <UnlockedProjects materialIds={savedParts.map(({ materialId }) => materialId)} />
    </OutcomePage>
  );
}

interface PartChoicePageProps extends OutcomeProps {
  parts: RescuedPart[];
  onSaved: () => void;
}

function PartChoicePage({ parts, onSaved, ...outcomeProps }: PartChoicePageProps): ReactElement {
  const { store } = useAccount();
  const runEdit = useLocalEdit();
  const [selectedIds, togglePart] = useSelection<string>();
  const selectedParts = parts.filter(({ id }) => selectedIds.includes(id));

  function saveParts(): void {
    if (runEdit(() => store.saveParts(selectedParts))) onSaved();
  }

  return (
    <OutcomePage
      {...outcomeProps}
      title="Which parts will you keep?"
      footer={
        <Button
          label={
            selectedParts.length > 0
              ? `Save ${formatCount(selectedParts.length, 'part')}`
              : 'Choose parts to save'
          }
          isDisabled={selectedParts.length === 0}
          onPress={saveParts}
        />
      }
    >
      <Text color="textSecondary">
        Inspect each one first. Never keep batteries or loose magnets.
      </Text>
      {parts.map((part) => (
        <OptionCard
          key={part.id}
          role="checkbox"
          label={`${formatPart(part)}. ${part.note}`}
          isSelected={selectedIds.includes(part.id)}
          onPress={() => togglePart(part.id)}
        >
          <MaterialPicture materialId={part.materialId} size={56} />
          <TitledText title={formatPart(part)} text={part.note} />
        </OptionCard>
      ))}
    </OutcomePage>
  );
}

function formatPart({ name, quantity }: CandidatePart): string {
  return `${capitalizeText(name)} ×${quantity}`;
}
