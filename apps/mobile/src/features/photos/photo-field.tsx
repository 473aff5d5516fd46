import type { UploadKind } from '@kids-stem/domain';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconTile } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PhotoSourceButtons } from './photo-source-buttons';
import { PickerFailureNotice } from './picker-failure-notice';
import { StoredImage } from './stored-image';
import { usePhotoPicker } from './use-photo-picker';

export const PHOTO_FIELD_SIZE = 104;

interface PhotoFieldProps {
  kind: UploadKind;
  /** The title of the sheet that offers the camera and the library. */
  title: string;
  /** Says what the photo should show. */
  hint: string;
  photoKey: string | null;
  onChange: (photoKey: string | null) => void;
}

/** A square that adds, replaces or removes one photo. A picked photo is stored before `onChange`. */
export function PhotoField(props: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <View>
      {props.photoKey === null ? (
        <Touchable label="Add photo" onPress={openSheet} style={styles.emptyField}>
          <Icon icon={Camera} size={28} color="primaryText" />
          <Text variant="captionStrong" color="primaryText" align="center">
            Add photo
          </Text>
        </Touchable>
      ) : (
        <Touchable label="Change photo" onPress={openSheet} style={styles.filledField}>
          <StoredImage imageKey={props.photoKey} fit="cover" />
          <View style={styles.badge}>
            <IconTile icon={Camera} size={32} />
          </View>
        </Touchable>
      )}
      {isSheetOpen && <PhotoSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function PhotoSheet({
  kind,
  title,
  hint,
  photoKey,
  onChange,
  onClose,
}: PhotoFieldProps & { onClose: () => void }): ReactElement {
  const { pickPhoto, failure, clearFailure } = usePhotoPicker(kind, changePhoto);

  function changePhoto(newPhotoKey: string | null): void {
    onChange(newPhotoKey);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{hint}</Text>
      {failure && <PickerFailureNotice failure={failure} onDismiss={clearFailure} />}
      <PhotoSourceButtons onSelect={pickPhoto} />
      {photoKey !== null && (
        <TextButton
          label="Remove photo"
          icon={Trash}
          color="dangerText"
          onPress={() => changePhoto(null)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  emptyField: {
    width: PHOTO_FIELD_SIZE,
    minHeight: PHOTO_FIELD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primarySoft,
    borderRadius: radii.button,
  },
  filledField: {
    width: PHOTO_FIELD_SIZE,
    height: PHOTO_FIELD_SIZE,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', right: 6, bottom: 6 },
}));
