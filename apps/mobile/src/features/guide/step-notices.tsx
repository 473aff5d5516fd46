import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';
import { listStepSubstituteNotes, type StepProps } from './step-content';

/** The step's safety callout and the notes on its substitutes. */
export function StepNotices({ project, step }: StepProps): ReactElement {
  return (
    <>
      {step.caution !== null && (
        <Callout
          tone="caution"
          icon={TriangleAlert}
          title={step.adult ? 'Grown-up step' : 'Take care'}
          text={step.caution}
        >
          {step.childCaution !== null && (
            <Text variant="captionStrong" color="cautionText">
              For kids: {step.childCaution}
            </Text>
          )}
        </Callout>
      )}
      {listStepSubstituteNotes({ project, step }).map((note) => (
        <Callout key={note} tone="primary" icon={Repeat} text={note} />
      ))}
    </>
  );
}
