import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, tones, type Tone } from './tokens';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Uses the surface color, so that the tag stands out on a tinted picture. */
  isOnPicture?: boolean;
}

/** A small read-only label. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
  isOnPicture = false,
}: TagProps): ReactElement {
  const { background, text } = tones[tone];
  const backgroundColor = useColors()[isOnPicture ? 'surface' : background];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.picture,
  },
});
