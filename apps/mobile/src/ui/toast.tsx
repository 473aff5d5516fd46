import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { MotiView } from 'moti';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextButton } from './text-button';
import { createStylesHook } from './theme';
import { MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN } from './tokens';
import { useAnnouncement } from './use-announcement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

// Clears the tab bar, or a footer with one button.
const BOTTOM_OFFSET = 92;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Returns the function that shows a short message, replacing the current one. Null hides it. */
export function useShowToast(): (toast: Toast | null) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

/** For a screen whose toast has an action that is valid only on that screen. */
export function useHideToastOnBlur(): void {
  const showToast = useShowToast();
  useFocusEffect(useCallback(() => () => showToast(null), [showToast]));
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastMessage toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastMessage({
  toast: { text, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <MotiView
        from={{ translateY: 16 }}
        animate={{ translateY: 0 }}
        transition={{ type: 'timing', duration: 180 }}
      >
        <View style={styles.toast}>
          <Column fill>
            <Text color="onInverse">{text}</Text>
          </Column>
          {action && (
            <Row gap={4}>
              <TextButton
                label={action.label}
                color="onInverse"
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
              <IconButton icon={X} label="Dismiss message" variant="inverse" onPress={onDismiss} />
            </Row>
          )}
        </View>
      </MotiView>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  toast: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
  },
}));
