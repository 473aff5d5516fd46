import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { DecisionPage } from './decision-page';
import { DisassemblyPages } from './disassembly-pages';
import { HazardCheckPage } from './hazard-check-page';
import { RecyclePage, RepairPage } from './outcome-pages';
import { RescueGate } from './rescue-gate';
import type { RescueProps } from './rescue-page';
import { ReusePage } from './reuse-page';
import { SymptomPage } from './symptom-page';

type RescueStage = 'symptom' | 'disassembly' | 'decision' | 'outcome';

const OUTCOME_PAGE_BY_DECISION = { repair: RepairPage, recycle: RecyclePage, reuse: ReusePage };

export function RescueScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RescueGate>
      {(rescues) => {
        const rescue = rescues.find((candidate) => candidate.id === id);
        if (!rescue) return <NotFoundScreen />;
        return rescue.isHazardChecked ? (
          <CheckedRescue key={id} rescue={rescue} />
        ) : (
          <HazardCheckPage key={id} rescue={rescue} />
        );
      }}
    </RescueGate>
  );
}

function CheckedRescue({ rescue }: RescueProps): ReactElement {
  const [stage, setStage] = useState<RescueStage>(
    rescue.decision === 'undecided' ? 'symptom' : 'outcome',
  );
  const [stepNumber, setStepNumber] = useState(0);
  const canOpenToy = rescue.stopConditions.length === 0;

  if (stage === 'outcome' && rescue.decision !== 'undecided') {
    const OutcomePage = OUTCOME_PAGE_BY_DECISION[rescue.decision];
    return <OutcomePage rescue={rescue} onChangeDecision={() => setStage('decision')} />;
  }
  if (stage === 'symptom' && canOpenToy)
    return <SymptomPage rescue={rescue} onNext={() => setStage('disassembly')} />;
  if (stage === 'disassembly' && canOpenToy) {
    return (
      <DisassemblyPages
        rescue={rescue}
        stepNumber={stepNumber}
        onStepChange={setStepNumber}
        onBack={() => setStage('symptom')}
        onNext={() => setStage('decision')}
      />
    );
  }
  return (
    <DecisionPage
      rescue={rescue}
      onBack={canOpenToy ? () => setStage('disassembly') : undefined}
      onNext={() => setStage('outcome')}
    />
  );
}
