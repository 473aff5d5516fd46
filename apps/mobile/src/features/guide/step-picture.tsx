import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../platform/services-context';
import { Icon } from '../../ui/icon';
import { PictureFrame } from '../../ui/picture-frame';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MAX_CONTENT_WIDTH, type PictureColor } from '../../ui/tokens';
import { ZoomArea } from '../../ui/zoom-area';
import { StoredImage } from '../photos/stored-image';

const MIN_HEIGHT_RATIO = 0.34;

interface StepPictureProps {
  imageKey: string;
  signedUrl: string | null;
  description: string;
  color: PictureColor;
  /** Shown inside the frame, above the picture. */
  children?: ReactNode;
}

/** A zoomable step picture that grows into the screen's free height. */
export function StepPicture({
  imageKey,
  signedUrl,
  description,
  color,
  children,
}: StepPictureProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <PictureFrame
      color={color}
      radius="hero"
      flexGrow={1}
      minHeight={height * MIN_HEIGHT_RATIO}
      maxHeight={Math.min(width, MAX_CONTENT_WIDTH)}
    >
      {children}
      <ZoomArea>
        <StoredImage
          imageKey={imageKey}
          signedUrl={signedUrl}
          label={description}
          placeholder={<PicturePlaceholder />}
        />
      </ZoomArea>
    </PictureFrame>
  );
}

function PicturePlaceholder(): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  if (isOnline)
    return <ActivityIndicator aria-label="Loading the picture" color={colors.primary} />;
  return (
    <View style={{ alignItems: 'center', gap: 8, padding: 24 }}>
      <Icon icon={ImageOff} size={28} color="onAccent" />
      <Text variant="caption" color="onAccent" align="center">
        This picture will appear when you’re back online.
      </Text>
    </View>
  );
}
