import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { MaterialPicker, type PickedItem, type PickResult } from '../materials/material-picker';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { correctItem, updateItem } from './confirm-draft';
import { useConfirmDraft } from './use-confirm-draft';

export function ChangeItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { draft, editItems } = useConfirmDraft();
  const goBack = useGoBack();
  // A correction can merge the item away while this screen is still closing.
  const [item] = useState(() => draft.items.find(({ id }) => id === itemId));
  if (!item) return <NotFoundScreen />;

  function replaceItem(pickedItem: PickedItem): PickResult {
    const changes = pickedItem.hasQuantity ? { quantity: pickedItem.quantity } : {};
    const isReplaced = editItems((items) =>
      correctItem(updateItem(items, itemId, changes), itemId, pickedItem),
    );
    if (isReplaced) goBack();
    return { isAccepted: isReplaced };
  }

  return (
    <MaterialPicker
      verb="Choose"
      header={<ScreenHeader title="What is it?" subtitle={`Now listed as ${item.name}`} />}
      initialText={item.materialId === null ? item.name : ''}
      onPick={replaceItem}
    />
  );
}
