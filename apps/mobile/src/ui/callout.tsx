import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii, tones, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface CalloutProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  text: string;
  /** Makes the whole callout a button. */
  onPress?: () => void;
  /** Shown below `text`. */
  children?: ReactNode;
}

export function Callout({
  tone,
  icon,
  title,
  text,
  onPress,
  children,
}: CalloutProps): ReactElement {
  const color = tones[tone].text;
  const style = [styles.callout, { backgroundColor: useColors()[tones[tone].background] }];
  const content = (
    <>
      <Icon icon={icon} size={title ? 22 : 20} color={color} />
      <Column fill gap={2} justify="center">
        {title !== undefined && (
          <Text variant="subheading" color={color}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={color}>
          {text}
        </Text>
        {children}
      </Column>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={title ? `${title} ${text}` : text} onPress={() => onPress()} style={style}>
      {content}
      <Column justify="center">
        <Icon icon={ChevronRight} size={20} color={color} />
      </Column>
    </Touchable>
  );
}

/** Shows and announces a failure. Renders nothing when `text` is null. */
export function ErrorCallout({ text }: { text: string | null }): ReactElement | null {
  useAnnouncement(text);
  return text === null ? null : <Callout tone="danger" icon={CircleAlert} text={text} />;
}

const styles = StyleSheet.create({
  callout: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
  },
});
