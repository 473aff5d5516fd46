import { MAX_MATCH_ITEM_COUNT } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format-text';
import { ScreenHeader } from '../../ui/screen-header';
import { useShowToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { MaterialPicker, type PickedItem, type PickResult } from '../materials/material-picker';
import { addItem } from './confirm-draft';
import { useConfirmDraft } from './use-confirm-draft';

export function AddItemsScreen(): ReactElement {
  const { draft, editItems } = useConfirmDraft();
  const showToast = useShowToast();
  const goBack = useGoBack();

  function addPickedItem(item: PickedItem): PickResult {
    if (addItem(draft.items, item).length > MAX_MATCH_ITEM_COUNT) {
      showToast({ text: `A list holds up to ${MAX_MATCH_ITEM_COUNT} things. Remove one first.` });
      return { isAccepted: false };
    }
    const previousItems = draft.items;
    return {
      isAccepted: editItems((items) => addItem(items, item)),
      revertPick: () => editItems(() => previousItems),
    };
  }

  return (
    <MaterialPicker
      verb="Add"
      header={
        <ScreenHeader
          title="Add materials"
          subtitle={`${formatCount(draft.items.length, 'thing')} on your list`}
        />
      }
      doneAction={{ label: 'Done', onPress: goBack }}
      getPickedQuantity={(materialId) =>
        draft.items.find((item) => item.materialId === materialId)?.quantity ?? 0
      }
      onPick={addPickedItem}
    />
  );
}
