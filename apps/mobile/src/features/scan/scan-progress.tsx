import { MotiView } from 'moti';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { createStylesHook, useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { StoredImage } from '../photos/stored-image';
import { ScanHeader } from './scan-header';
import { Viewfinder } from './viewfinder';

interface ScanProgressProps {
  imageKey: string;
  isUploading: boolean;
  onCancel: () => void;
}

export function ScanProgress({ imageKey, isUploading, onCancel }: ScanProgressProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const title = isUploading ? 'Sending your photo…' : 'Looking for materials…';
  useAnnouncement(title);

  return (
    <Screen
      gap={24}
      header={<ScanHeader />}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <Viewfinder>
        <StoredImage imageKey={imageKey} fit="cover" />
        {!isMotionReduced && <ScanLine />}
      </Viewfinder>
      <Column gap={8} align="center">
        <ActivityIndicator size="large" color={colors.primaryText} aria-label="Scanning" />
        <Heading align="center">{title}</Heading>
        <Text color="textSecondary" align="center">
          This takes a few seconds.
        </Text>
      </Column>
    </Screen>
  );
}

// Each render restarts a moti loop from its current position, which would shorten the sweep.
const ScanLine = memo(function ScanLine(): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.overlay}
    >
      {height > 0 && (
        <MotiView
          from={{ translateY: 0 }}
          animate={{ translateY: height }}
          transition={{ type: 'timing', duration: 1400, loop: true }}
          style={styles.line}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0 },
  line: { height: 4, backgroundColor: colors.accent, boxShadow: `0 0 24px 6px ${colors.accent}` },
}));
