import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';

// Below this height, divided by the font scale, a caution after the instruction needs scrolling.
const MIN_TRAILING_CAUTION_HEIGHT = 800;

interface CautionLayoutProps {
  step: { adult?: boolean; caution: string | null; childCaution?: string | null };
  /** The step's picture and instruction. */
  children: ReactNode;
}

/** Shows a step's caution after `children`, or before them when the screen is too short for both. */
export function CautionLayout({ step, children }: CautionLayoutProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCautionFirst = height / fontScale < MIN_TRAILING_CAUTION_HEIGHT;
  const callout = step.caution !== null && (
    <Callout
      tone="caution"
      icon={TriangleAlert}
      title={step.adult ? 'Grown-up step' : 'Take care'}
      text={step.caution}
    >
      {step.childCaution ? (
        <Text variant="captionStrong" color="cautionText">
          For kids: {step.childCaution}
        </Text>
      ) : null}
    </Callout>
  );

  return (
    <>
      {isCautionFirst && callout}
      {children}
      {!isCautionFirst && callout}
    </>
  );
}
