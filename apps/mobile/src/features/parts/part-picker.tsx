import { MAX_QUANTITY } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { createId, useAccount, useParts } from '../../account';
import { useLocalEdit } from '../../ui/use-local-edit';
import { findMergeTarget } from '../materials/item-key';
import {
  MaterialPicker,
  type MaterialPickerProps,
  type PickedItem,
  type PickResult,
} from '../materials/material-picker';
import { getMaterialName } from '../materials/material-text';
import { useOpenPaywall } from '../paywall/use-open-paywall';

interface PartPickerProps extends Pick<
  MaterialPickerProps,
  'header' | 'doneAction' | 'initialText'
> {
  onPartAdded?: () => void;
}

/** The picture grid that adds each choice to the Parts Box at once. */
export function PartPicker({ onPartAdded, ...pickerProps }: PartPickerProps): ReactElement {
  const { store } = useAccount();
  const parts = useParts();
  const runEdit = useLocalEdit();
  const openPaywall = useOpenPaywall();

  function addPart(item: PickedItem, repeatPick: () => void): PickResult {
    const { name, category, quantity } = item;
    const part =
      findMergeTarget(store.listParts(), name) ??
      ({
        id: createId(),
        name,
        category,
        quantity: 0,
        condition: 'good',
        source: 'manual',
      } as const);

    let isSaved = false;
    runEdit(() => {
      isSaved = store.savePart({
        ...part,
        quantity: Math.min(MAX_QUANTITY, part.quantity + quantity),
      });
      if (isSaved) onPartAdded?.();
      else openPaywall('part_limit', repeatPick);
    });
    return {
      isAccepted: isSaved,
      revertPick: () => runEdit(() => store.setPartQuantity(part.id, part.quantity)),
    };
  }

  return (
    <MaterialPicker
      {...pickerProps}
      verb="Add"
      getPickedQuantity={(materialId) =>
        findMergeTarget(parts, getMaterialName(materialId))?.quantity ?? 0
      }
      onPick={addPart}
    />
  );
}
