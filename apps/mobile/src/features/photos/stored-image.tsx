import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { useImageUri } from '../../account';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';

interface StoredImageProps {
  imageKey: string;
  signedUrl?: string | null;
  /** Describes the image for screen readers. Without it, the image is decorative. */
  label?: string;
  fit?: 'contain' | 'cover';
  /** Shown until the image is on the device. */
  placeholder?: ReactNode;
}

/** Fills its parent with the image of `imageKey`, downloading it once. */
export function StoredImage({
  imageKey,
  signedUrl,
  label = '',
  fit = 'contain',
  placeholder = <Icon icon={ImageIcon} size={28} color="control" />,
}: StoredImageProps): ReactElement {
  const uri = useImageUri(imageKey, signedUrl);
  if (uri === null) {
    return (
      <Column fill align="center" justify="center">
        {placeholder}
      </Column>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={imageKey}
      cachePolicy="memory"
      contentFit={fit}
      style={{ flex: 1 }}
    />
  );
}
