import { findMaterial, isBannedMaterial } from '@kids-stem/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useParts } from '../../account';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { capitalizeText } from '../../ui/format-text';
import { IconButton } from '../../ui/icon-button';
import { Column, Divider, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Tag, type TagProps } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { TextButton } from '../../ui/text-button';
import { useShowToast } from '../../ui/toast';
import { Toggle } from '../../ui/toggle';
import { Touchable } from '../../ui/touchable';
import { useIsCompact } from '../../ui/use-is-compact';
import { findMergeTarget } from '../materials/item-key';
import { CATEGORY_LABELS } from '../materials/material-text';
import { MaterialWarning } from '../materials/material-warning';
import { QuantityStepper } from '../materials/quantity-stepper';
import { correctItem, insertItem, updateItem, type DraftItem } from './confirm-draft';
import { computeSavedQuantity, getPriorQuantity } from './save-draft';
import { useConfirmDraft } from './use-confirm-draft';

const HIGH_CONFIDENCE = 0.8;
const MAX_ALTERNATIVE_COUNT = 2;

interface DraftItemProps {
  item: DraftItem;
}

export const DraftItemCard = memo(function DraftItemCard({ item }: DraftItemProps): ReactElement {
  const { draft, editItems } = useConfirmDraft();
  const showToast = useShowToast();
  const isCompact = useIsCompact();
  const canSave = !isBannedMaterial(item.materialId);

  function changeItem(changes: Partial<DraftItem>): void {
    editItems((items) => updateItem(items, item.id, changes));
  }

  function removeItem(): void {
    const index = draft.items.indexOf(item);
    if (!editItems((items) => items.filter(({ id }) => id !== item.id))) return;
    showToast({
      text: `Removed ${item.name}`,
      action: {
        label: 'Undo',
        onPress: () => editItems((items) => insertItem(items, index, item)),
      },
    });
  }

  const stepper = (
    <QuantityStepper
      itemName={item.name}
      quantity={item.quantity}
      onChange={(quantity) => changeItem({ quantity })}
    />
  );
  return (
    <Card padding={12} gap={8}>
      <Row gap={4}>
        <Touchable
          label={`Change ${item.name}`}
          accessibilityHint={`${CATEGORY_LABELS[item.category]}. ${getConfidenceTag(item).label}.`}
          onPress={() => router.navigate(`/confirm/${item.id}`)}
          style={styles.identity}
        >
          <MaterialPicture materialId={item.materialId} size={64} />
          <TitledText title={capitalizeText(item.name)} text={CATEGORY_LABELS[item.category]}>
            <Tag {...getConfidenceTag(item)} />
          </TitledText>
        </Touchable>
        {!isCompact && stepper}
      </Row>
      {isCompact && (
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            How many?
          </Text>
          {stepper}
        </Row>
      )}
      <Alternatives item={item} />
      <MaterialWarning materialId={item.materialId} />
      <Column>
        <Divider />
        <Row justify="space-between">
          {canSave ? (
            <Toggle
              text="Save to Parts Box"
              label={`Save to Parts Box: ${item.name}`}
              isOn={item.shouldSave}
              onChange={(shouldSave) => changeItem({ shouldSave })}
            />
          ) : (
            <Text variant="caption" color="textSecondary">
              We won’t save it or use it in a project.
            </Text>
          )}
          <IconButton
            icon={Trash}
            label={`Remove ${item.name}`}
            variant="plain"
            onPress={removeItem}
          />
        </Row>
        {canSave && item.shouldSave && <MergeChoice item={item} />}
      </Column>
    </Card>
  );
});

function isUncertain({ confidence }: DraftItem): boolean {
  return confidence !== null && confidence < HIGH_CONFIDENCE;
}

function getConfidenceTag(item: DraftItem): TagProps {
  if (item.confidence === null) return { tone: 'primary', icon: Pencil, label: 'Your choice' };
  if (isUncertain(item)) return { tone: 'caution', icon: Eye, label: 'Please check' };
  return { tone: 'success', icon: Check, label: 'Pretty sure' };
}

function Alternatives({ item }: DraftItemProps): ReactElement | null {
  const { editItems } = useConfirmDraft();
  const alternatives = item.alternativeMaterialIds
    .flatMap((materialId) => findMaterial(materialId) ?? [])
    .slice(0, MAX_ALTERNATIVE_COUNT);
  if (!isUncertain(item) || alternatives.length === 0) return null;

  return (
    <Row wrap>
      <Text variant="caption" color="textSecondary">
        Or is it
      </Text>
      {alternatives.map(({ id, name, category }) => (
        <Chip
          key={id}
          variant="tinted"
          text={capitalizeText(name)}
          label={`Change ${item.name} to ${name}`}
          onPress={() =>
            editItems((items) => correctItem(items, item.id, { materialId: id, name, category }))
          }
        />
      ))}
    </Row>
  );
}

/** Says how the item combines with the same part in the Parts Box, and offers the other way. */
function MergeChoice({ item }: DraftItemProps): ReactElement | null {
  const { draft, editItems } = useConfirmDraft();
  const priorQuantity = getPriorQuantity(draft, findMergeTarget(useParts(), item.name));
  if (priorQuantity === 0) return null;

  const savedQuantity = computeSavedQuantity(item, priorQuantity);
  const isAdding = item.mergeMode === 'add';
  return (
    <Row gap={12} justify="space-between">
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {savedQuantity === priorQuantity
            ? `Your box stays at ${priorQuantity}.`
            : `Your box goes from ${priorQuantity} to ${savedQuantity}.`}
        </Text>
      </Column>
      <TextButton
        label={isAdding ? 'Same ones' : 'Add instead'}
        onPress={() =>
          editItems((items) =>
            updateItem(items, item.id, { mergeMode: isAdding ? 'keep_larger' : 'add' }),
          )
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
