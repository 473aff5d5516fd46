import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useColors } from './theme';
import type { Spacing } from './tokens';

interface FlexProps extends Omit<ViewProps, 'style'> {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, ...viewProps }: FlexProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={{ gap, alignItems: align, justifyContent: justify, flex: fill ? 1 : undefined }}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  justify,
  fill,
  wrap,
  ...viewProps
}: FlexProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={{
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        gap,
        alignItems: align,
        justifyContent: justify,
        flex: fill ? 1 : undefined,
      }}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
