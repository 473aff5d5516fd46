import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';
import { listStepSubstituteNotes, type StepProps } from './step-content';

export function SubstituteNotes(props: StepProps): ReactElement[] {
  return listStepSubstituteNotes(props).map((note) => (
    <Callout key={note} tone="primary" icon={Repeat} text={note} />
  ));
}
