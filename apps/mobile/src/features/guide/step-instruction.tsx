import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useIsCompact } from '../../ui/use-is-compact';
import { StepText } from './step-text';

interface StepInstructionProps {
  stepNumber: number;
  stepCount: number;
  title: string;
  text: string;
}

export function StepInstruction({
  stepNumber,
  stepCount,
  title,
  text,
}: StepInstructionProps): ReactElement {
  const isCompact = useIsCompact();
  const progressText = `Step ${stepNumber} of ${stepCount}`;
  return (
    <Column gap={4}>
      <View accessible role="group" aria-label={progressText}>
        <Text variant="captionStrong" color="primaryText">
          {progressText.toUpperCase()}
        </Text>
      </View>
      <Heading variant={isCompact ? 'heading' : 'title'}>{title}</Heading>
      <StepText text={text} variant="guide" />
    </Column>
  );
}
