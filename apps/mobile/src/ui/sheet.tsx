import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { MotiView } from 'moti';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { Heading, Text } from './text';
import { createStylesHook } from './theme';
import { MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN } from './tokens';

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside, and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet without text fields. It is open while mounted on the focused screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.container, { paddingTop: insets.top + 16 }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
        <MotiView
          from={{ translateY: 80 }}
          animate={{ translateY: 0 }}
          transition={{ type: 'timing', duration: 180 }}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <View style={styles.header}>
            <Column fill>
              <Heading>{title}</Heading>
            </Column>
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
          >
            {children}
          </ScrollView>
        </MotiView>
      </View>
    </Modal>
  );
}

interface ConfirmationSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Shown between the text and the buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{text}</Text>
      {children}
      <Column gap={8}>
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </Column>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 8,
  },
  content: { gap: 16, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
}));
