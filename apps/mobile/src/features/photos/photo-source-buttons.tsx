import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../../platform/photo-picker';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';

interface PhotoSourceButtonsProps {
  onSelect: (source: PhotoSource) => Promise<void>;
}

export function PhotoSourceButtons({ onSelect }: PhotoSourceButtonsProps): ReactElement {
  return (
    <Column gap={8}>
      <Button label="Take a photo" icon={Camera} onPress={() => onSelect('camera')} />
      <Button
        label="Choose from library"
        icon={ImageIcon}
        variant="secondary"
        onPress={() => onSelect('library')}
      />
    </Column>
  );
}
