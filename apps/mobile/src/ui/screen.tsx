import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { use, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { createStylesHook } from './theme';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, type Spacing } from './tokens';
import { useScrollOverflow } from './use-scroll-overflow';

const MIN_EDGE_PADDING = 16;
const HERO_SCROLL_THRESHOLD = 72;
// The space kept visible below the caret, for the field's error text or its button.
const CARET_CLEARANCE = 80;

interface ScreenPadding {
  top: number;
  bottom: number;
}

/** Returns the padding that clears the status bar and, outside the tabs, the home indicator. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    top: Math.max(insets.top + 8, MIN_EDGE_PADDING),
    bottom: isAboveTabBar ? MIN_EDGE_PADDING : Math.max(insets.bottom + 4, MIN_EDGE_PADDING),
  };
}

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. With `hero`, it floats over the content instead. */
  header?: ReactNode;
  /** A full-width picture that starts behind the status bar and scrolls with the content. */
  hero?: ReactNode;
  /** Stays below the scrolling content and rises with the keyboard. */
  footer?: ReactNode;
  gap?: Spacing;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Shows a scroll button while content that must be read is below the viewport. */
  hasScrollButton?: boolean;
}

/** A scrolling screen that handles safe areas, the keyboard and the content width on tablets. */
export function Screen({
  children,
  header,
  hero,
  footer,
  gap = 16,
  scrollRef: externalScrollRef,
  hasScrollButton = false,
}: ScreenProps): ReactElement {
  const styles = useScreenStyles();
  const padding = useScreenPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const internalScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const { hasOverflow, scrollPageDown, scrollViewProps } = useScrollOverflow(scrollRef);

  return (
    <View style={styles.screen}>
      <View style={hero ? [styles.floatingHeader, isScrolled && styles.opaqueHeader] : null}>
        <View style={[styles.column, styles.header, { paddingTop: padding.top }]}>{header}</View>
      </View>
      <Column fill>
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          {...scrollViewProps}
          onScroll={(event) => {
            scrollViewProps.onScroll(event);
            if (hero) setIsScrolled(event.nativeEvent.contentOffset.y > HERO_SCROLL_THRESHOLD);
          }}
          contentContainerStyle={styles.scrollContent}
        >
          {hero}
          <View
            style={[
              styles.column,
              styles.content,
              { gap, paddingTop: hero ? 20 : 4, paddingBottom: footer ? 16 : padding.bottom },
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
        {hasScrollButton && hasOverflow && (
          <View style={[styles.scrollButton, { bottom: footer ? 4 : padding.bottom }]}>
            <IconButton
              icon={ArrowDown}
              label="Scroll down"
              variant="primary"
              onPress={scrollPageDown}
            />
          </View>
        )}
      </Column>
      {hero && !isScrolled ? <HeroStatusBar /> : null}
      {footer ? (
        <KeyboardStickyView offset={{ opened: padding.bottom - MIN_EDGE_PADDING }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.footer, { paddingBottom: padding.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A hero is light in both themes, so the status bar over it is dark. */
function HeroStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

export const useScreenStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  header: { gap: 12, paddingBottom: 8, pointerEvents: 'box-none' },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: { backgroundColor: colors.background, pointerEvents: 'auto' },
  scrollContent: { flexGrow: 1 },
  scrollButton: { position: 'absolute', right: 12 },
  content: { flexGrow: 1 },
  footer: { gap: 8, paddingTop: 12, backgroundColor: colors.background },
}));
