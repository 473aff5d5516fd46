import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

interface TitledTextProps {
  title: string;
  text: string;
  /** Shown below `text`. */
  children?: ReactNode;
}

/** A title above secondary text. It fills the rest of a `Row`. */
export function TitledText({ title, text, children }: TitledTextProps): ReactElement {
  return (
    <Column fill gap={2} align="flex-start">
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
      {children}
    </Column>
  );
}
