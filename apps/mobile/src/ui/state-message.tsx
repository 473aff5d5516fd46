import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './button';
import { IconTile } from './icon';
import { Illustration, type IllustrationName } from './illustration';
import { Column } from './layout';
import { Heading, Text } from './text';
import { useAnnouncement } from './use-announcement';

interface StateMessageProps {
  /** Null leaves the height to the text. */
  illustration: IllustrationName | null;
  /** A badge on the illustration that names the kind of state. */
  icon?: LucideIcon;
  title: string;
  text?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, locked or failed state: a picture, the cause, and what to do next. */
export function StateMessage({
  illustration,
  icon,
  title,
  text,
  children,
}: StateMessageProps): ReactElement {
  const pictureHeight = Math.min(190, useWindowDimensions().height * 0.22);
  return (
    <View style={styles.message}>
      {illustration && (
        <View style={[styles.picture, { height: pictureHeight }]}>
          <Illustration name={illustration} discColor="pictureYellow" />
          {icon && (
            <View style={styles.badge}>
              <IconTile icon={icon} tone="inverse" size={Math.round(pictureHeight * 0.28)} />
            </View>
          )}
        </View>
      )}
      <Column gap={8}>
        <Heading align="center">{title}</Heading>
        {text !== undefined && (
          <Text color="textSecondary" align="center">
            {text}
          </Text>
        )}
      </Column>
      {children ? <Column gap={8}>{children}</Column> : null}
    </View>
  );
}

export function OfflineMessage({ text }: Pick<StateMessageProps, 'text'>): ReactElement {
  return (
    <StateMessage
      illustration="materials-group"
      icon={WifiOff}
      title="Needs a connection"
      text={text}
    />
  );
}

interface ErrorMessageProps extends Pick<StateMessageProps, 'title' | 'text' | 'children'> {
  onRetry: () => unknown;
}

export function ErrorMessage({ title, text, onRetry, children }: ErrorMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <StateMessage illustration="tools-group" icon={CircleAlert} title={title} text={text}>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      {children}
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: 16 },
  picture: { aspectRatio: 4 / 3, alignSelf: 'center' },
  badge: { position: 'absolute', right: 12, bottom: 0 },
});
