import { useRef, useState, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

// The content's bottom padding and one row of links do not count as overflow.
const MIN_OVERFLOW_HEIGHT = 80;
const PAGE_HEIGHT_RATIO = 0.8;

interface ScrollOverflow {
  /** True while content extends below the viewport. */
  hasOverflow: boolean;
  scrollPageDown: () => void;
  scrollViewProps: Required<Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>>;
}

export function useScrollOverflow(
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
): ScrollOverflow {
  const isMotionReduced = useReducedMotion();
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasOverflow(contentHeight - offset - viewportHeight > MIN_OVERFLOW_HEIGHT);
  }

  function scrollPageDown(): void {
    const { offset, viewportHeight } = metricsRef.current;
    scrollRef.current?.scrollTo({
      y: offset + viewportHeight * PAGE_HEIGHT_RATIO,
      animated: !isMotionReduced,
    });
  }

  return {
    hasOverflow,
    scrollPageDown,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
