import {
  findMaterial,
  parseItemText,
  searchMaterials,
  type Category,
  type ParsedItem,
} from '@kids-stem/domain';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { PressableCard } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { MaterialPicture } from '../../ui/material-picture';
import { Tag } from '../../ui/tag';
import { TitledText } from '../../ui/titled-text';
import { SearchField } from '../../ui/text-field';
import { useAnnouncement } from '../../ui/use-announcement';
import { useColumnCount } from '../../ui/use-column-count';
import { useIsTextLarge } from '../../ui/use-is-text-large';
import { ITEM_ERROR_TEXT } from './material-text';
import { MaterialTile, MIN_TILE_WIDTH } from './material-tile';
import { MaterialWarning } from './material-warning';

export interface PickedItem extends ParsedItem {
  category: Category;
}

export interface PickResult {
  /** False keeps the typed text. */
  isAccepted: boolean;
  /** Restores the state before the pick and returns whether it succeeded. It enables Undo. */
  revertPick?: () => boolean;
}

interface UndoEntry {
  item: PickedItem;
  revertPick: () => boolean;
}

export interface MaterialPickerProps {
  /** Shown above the search field. */
  header: ReactNode;
  /** The footer's button. It first picks any typed item, so that typed text is not lost. */
  doneAction?: { label: string; onPress: () => void };
  /** Starts the label of each choice, for example "Add". */
  verb: string;
  initialText?: string;
  /** Returns the count to show on a material's tile. */
  getPickedQuantity?: (materialId: string) => number;
  /** `repeatPick` picks a refused item again. */
  onPick: (item: PickedItem, repeatPick: () => void) => PickResult;
}

/** A screen with a searchable picture grid of materials, which also accepts any typed name. */
export function MaterialPicker({
  header,
  doneAction,
  verb,
  initialText = '',
  getPickedQuantity,
  onPick,
}: MaterialPickerProps): ReactElement {
  const [text, setText] = useState(initialText);
  // State lags one render behind, so the ref keeps a repeated tap from picking the text again.
  const pickedTextRef = useRef<string>(undefined);
  const [undoStack, setUndoStack] = useState<UndoEntry[]>([]);
  const lastPick = undoStack.at(-1);
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const isTextLarge = useIsTextLarge();
  const typedItem = parseItemText(text);
  const errorText =
    typedItem.ok || typedItem.error === 'empty_name' ? null : ITEM_ERROR_TEXT[typedItem.error];

  function changeText(newText: string): void {
    pickedTextRef.current = undefined;
    setText(newText);
  }

  function pickItem({ name, materialId }: Pick<ParsedItem, 'name' | 'materialId'>): boolean {
    if (errorText !== null || (text !== '' && text === pickedTextRef.current)) return false;
    const { quantity, hasQuantity } = typedItem.ok
      ? typedItem
      : { quantity: 1, hasQuantity: false };
    const category = findMaterial(materialId)?.category ?? 'other';
    const item = { name, materialId, category, quantity, hasQuantity };
    const { isAccepted, revertPick } = onPick(item, () => pickItem(item));
    if (!isAccepted) return false;

    pickedTextRef.current = text;
    setText('');
    if (revertPick) setUndoStack((entries) => [...entries, { item, revertPick }]);
    return true;
  }

  function undoLastPick(): void {
    if (lastPick?.revertPick()) setUndoStack(undoStack.slice(0, -1));
  }

  /** Returns false when the field still holds text that was not picked. */
  function submitText(): boolean {
    return typedItem.ok ? pickItem(typedItem) : errorText === null;
  }

  function finishPicking(): void {
    if (submitText()) doneAction?.onPress();
  }

  return (
    <ListScreen
      header={
        <>
          {header}
          <SearchField
            label="Search or type a name"
            placeholder="Search, or type “4 straws”"
            returnKeyType="done"
            value={text}
            errorText={errorText}
            onChangeText={changeText}
            onSubmitEditing={submitText}
          />
        </>
      }
      footer={
        doneAction && (
          <>
            {lastPick && <AddedNotice item={lastPick.item} />}
            <Row gap={12}>
              {lastPick && (
                <Button
                  label="Undo"
                  icon={Undo2}
                  variant="secondary"
                  isIconOnly={isTextLarge}
                  onPress={undoLastPick}
                />
              )}
              <Column fill>
                <Button label={doneAction.label} onPress={finishPicking} />
              </Column>
            </Row>
          </>
        )
      }
      listHeader={
        typedItem.ok && (
          <TypedItemCard verb={verb} item={typedItem} onPress={() => pickItem(typedItem)} />
        )
      }
      data={searchMaterials(text)}
      filterKey={text}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ id, name }) => (
        <MaterialTile
          materialId={id}
          name={name}
          label={`${verb} ${name}`}
          quantity={getPickedQuantity?.(id) ?? 0}
          onPress={() => pickItem({ name, materialId: id })}
        />
      )}
    />
  );
}

function AddedNotice({ item }: { item: PickedItem }): ReactElement {
  const text = `Added ${item.name}${item.hasQuantity ? ` ×${item.quantity}` : ''}`;
  useAnnouncement(text);
  return (
    <Row justify="center">
      <Tag tone="success" icon={Check} label={text} />
    </Row>
  );
}

interface TypedItemCardProps {
  verb: string;
  item: ParsedItem;
  onPress: () => void;
}

function TypedItemCard({ verb, item, onPress }: TypedItemCardProps): ReactElement {
  const quantityText = item.hasQuantity ? ` ×${item.quantity}` : '';
  return (
    <>
      <PressableCard label={`${verb} “${item.name}${quantityText}”`} onPress={onPress} padding={8}>
        <Row gap={12}>
          <MaterialPicture materialId={item.materialId} size={56} />
          <TitledText
            title={`${capitalizeText(item.name)}${quantityText}`}
            text={
              item.materialId === null
                ? 'We’ll keep it as you typed it'
                : `Tap to ${verb.toLowerCase()}`
            }
          />
          <Icon icon={CirclePlus} size={28} color="primaryText" />
        </Row>
      </PressableCard>
      <MaterialWarning materialId={item.materialId} />
    </>
  );
}
