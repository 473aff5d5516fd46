import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Heading } from './text';
import { useColors } from './theme';
import { radii, tones, type Tone } from './tokens';

interface PanelProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** A tinted section with a heading, for content that is longer than a `Callout`. */
export function Panel({ tone, icon, title, children }: PanelProps): ReactElement {
  const { background, text } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={{ gap: 8, padding: 16, borderRadius: radii.card, backgroundColor }}>
      <Row>
        <Icon icon={icon} color={text} />
        <Heading variant="subheading" color={text}>
          {title}
        </Heading>
      </Row>
      {children}
    </View>
  );
}
