import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlan } from '../../account';
import { Button } from '../../ui/button';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useIsTextLarge } from '../../ui/use-is-text-large';
import { formatScanCounter } from '../scan/scan-counter';
import { useOpenScan } from '../scan/use-open-scan';

export function ScanCard(): ReactElement {
  const styles = useStyles();
  const { remainingScanCount } = usePlan();
  const isTextLarge = useIsTextLarge();
  const openScan = useOpenScan();

  return (
    <View style={styles.card}>
      <View style={styles.disc} />
      <Row gap={0} align="flex-start">
        <Column fill gap={8}>
          <Heading color="onPrimary">Turn your stuff into inventions</Heading>
          <View style={!isTextLarge && styles.counter}>
            <Text variant="caption" color="onPrimary">
              {formatScanCounter(remainingScanCount)}
            </Text>
          </View>
        </Column>
        {!isTextLarge && (
          <View style={styles.illustration}>
            <Illustration name="materials-group" />
          </View>
        )}
      </Row>
      <Button label="Scan materials" icon={Camera} variant="accent" onPress={openScan} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 12,
    padding: 20,
    paddingBottom: 16,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 240,
    height: 240,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryHighlight,
  },
  counter: { maxWidth: 124 },
  illustration: {
    width: '55%',
    maxWidth: 190,
    height: 140,
    marginTop: -14,
    marginRight: -16,
    marginBottom: -12,
  },
}));
