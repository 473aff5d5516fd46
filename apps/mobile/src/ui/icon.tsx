import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { tones, type ColorName, type Tone } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text next to it carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[color]} strokeWidth={2.4} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}
