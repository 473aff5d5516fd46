import { resolveMaterial, type Part, type PartSource } from '@kids-stem/domain';
import { useLocalSearchParams } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccount, usePart } from '../../account';
import type { PartChanges } from '../../storage/local-store';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { DiscardGuard } from '../../ui/discard-guard';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { useLocalEdit } from '../../ui/use-local-edit';
import { CATEGORY_LABELS, CONDITION_LABELS, getNameErrorText } from '../materials/material-text';
import { MaterialWarning } from '../materials/material-warning';
import { QuantityStepper } from '../materials/quantity-stepper';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { PHOTO_FIELD_SIZE, PhotoField } from '../photos/photo-field';

const SOURCE_LABELS: Record<PartSource, string> = {
  scan: 'From a scan',
  manual: 'Added by hand',
  rescue: 'From Toy Rescue',
};

export function EditPartScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedPart = usePart(id);
  const goBack = useGoBack();
  // Keeps a deleted part on screen during the closing transition.
  const [closingPart, setClosingPart] = useState<Part | null>(null);
  const part = closingPart ?? storedPart;

  useEffect(() => {
    if (closingPart) goBack();
  }, [closingPart, goBack]);

  if (!part) return <NotFoundScreen />;
  return (
    <PartForm part={part} isClosing={closingPart !== null} onClose={() => setClosingPart(part)} />
  );
}

interface PartFormProps {
  part: Part;
  isClosing: boolean;
  onClose: () => void;
}

function PartForm({ part, isClosing, onClose }: PartFormProps): ReactElement {
  const { store } = useAccount();
  const runEdit = useLocalEdit();
  const showToast = useShowToast();
  // Only the edited fields are saved, so that another device's edit of the others is kept.
  const [changes, setChanges] = useState<PartChanges>({});
  const editedPart = { ...part, ...changes };
  const { name, quantity, category, condition, photoKey } = editedPart;
  const materialId = resolveMaterial(name)?.id ?? null;
  const nameErrorText = getNameErrorText(name);
  const hasChanges = !isDeepEqual(editedPart, part);

  function changeFields(fields: PartChanges): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...fields }));
  }

  function savePart(): void {
    if (!hasChanges || runEdit(() => store.updatePart(part.id, changes))) onClose();
  }

  function deletePart(): void {
    if (!runEdit(() => store.deletePart(part.id))) return;
    showToast({
      text: `Deleted ${part.name}`,
      action: { label: 'Undo', onPress: () => runEdit(() => store.restorePart(part)) },
    });
    onClose();
  }

  return (
    <Screen
      gap={20}
      header={
        <ScreenHeader
          title="Edit part"
          subtitle={SOURCE_LABELS[part.source]}
          action={<IconButton icon={Trash} label="Delete part" onPress={deletePart} />}
        />
      }
      footer={<Button label="Save" isDisabled={nameErrorText !== null} onPress={savePart} />}
    >
      <Row gap={12} justify="center">
        <MaterialPicture materialId={materialId} size={PHOTO_FIELD_SIZE} />
        <PhotoField
          kind="part"
          title="Photo of this part"
          hint="A photo helps you tell similar parts apart."
          photoKey={photoKey}
          onChange={(value) => changeFields({ photoKey: value })}
        />
      </Row>
      <TextField
        label="Name"
        returnKeyType="done"
        value={name}
        errorText={nameErrorText}
        onChangeText={(value) => changeFields({ name: value })}
      />
      <MaterialWarning materialId={materialId} />
      <Row justify="space-between">
        <Text variant="captionStrong">Quantity</Text>
        <QuantityStepper
          itemName={part.name}
          quantity={quantity}
          onChange={(value) => changeFields({ quantity: value })}
        />
      </Row>
      <ChoiceGroup
        label="Category"
        labelsByValue={CATEGORY_LABELS}
        selectedValue={category}
        onSelect={(value) => changeFields({ category: value })}
      />
      <ChoiceGroup
        label="Condition"
        labelsByValue={CONDITION_LABELS}
        selectedValue={condition}
        onSelect={(value) => changeFields({ condition: value })}
      />
      {condition === 'damaged' && (
        <Text variant="caption" color="textSecondary">
          We don’t use damaged parts in project ideas.
        </Text>
      )}
      {hasChanges && !isClosing && <DiscardGuard />}
    </Screen>
  );
}
