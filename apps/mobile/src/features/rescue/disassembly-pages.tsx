import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useAccount } from '../../account';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { HoldButton } from '../../ui/hold-button';
import { Panel } from '../../ui/panel';
import { CloseButton } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { CautionLayout } from '../guide/caution-layout';
import { StepInstruction } from '../guide/step-instruction';
import { StepPicture } from '../guide/step-picture';
import { GuidanceDisclaimer } from '../information/guidance-disclaimer';
import { ToolList } from '../projects/tool-list';
import { RescuePage, type RescueProps } from './rescue-page';

interface PageProps extends RescueProps {
  onBack: () => void;
  onNext: () => void;
}

interface DisassemblyPagesProps extends PageProps {
  /** 0 for the preparation page. */
  stepNumber: number;
  onStepChange: (stepNumber: number) => void;
}

/** The preparation page, and then one page with an adult hold for each step. */
export function DisassemblyPages({
  rescue,
  stepNumber,
  onStepChange,
  onBack,
  onNext,
}: DisassemblyPagesProps): ReactElement {
  const { images } = useAccount();
  const { device } = useServices();
  const stepCount = rescue.stepDetails.length;
  const step = rescue.stepDetails[stepNumber - 1];

  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => void images.prefetchStepImages(rescue.stepDetails), [images, rescue.stepDetails]);

  if (!step)
    return (
      <PreparationPage
        rescue={rescue}
        onBack={onBack}
        onNext={() => onStepChange(1)}
        onSkip={onNext}
      />
    );
  return (
    <RescuePage
      key={stepNumber}
      rescue={rescue}
      title="Open it up"
      action={<CloseButton />}
      hasScrollButton
      onBack={() => onStepChange(stepNumber - 1)}
      footer={
        <HoldButton
          onConfirm={stepNumber === stepCount ? onNext : () => onStepChange(stepNumber + 1)}
        />
      }
    >
      <CautionLayout step={step}>
        <StepPicture
          imageKey={step.imageKey}
          signedUrl={step.imageUrl}
          description={step.imageHint}
          color="pictureBlue"
        />
        <StepInstruction
          stepNumber={stepNumber}
          stepCount={stepCount}
          title={step.title}
          text={step.text}
        />
      </CautionLayout>
      <TextButton label="Stop here and decide" onPress={onNext} />
    </RescuePage>
  );
}

function PreparationPage({
  rescue,
  onBack,
  onNext,
  onSkip,
}: PageProps & { onSkip: () => void }): ReactElement {
  const simplestFix = rescue.symptoms.find(({ id }) => id === rescue.symptom)?.fixes[0];
  return (
    <RescuePage
      rescue={rescue}
      title="Before you open it"
      hasScrollButton
      onBack={onBack}
      footer={
        <>
          <Button label="Show me the steps" onPress={onNext} />
          <Button label="Decide without opening" variant="secondary" onPress={onSkip} />
        </>
      }
    >
      {simplestFix !== undefined && (
        <Panel tone="primary" icon={Lightbulb} title="Try this first">
          <Text>{simplestFix}</Text>
        </Panel>
      )}
      <ToolList toolIds={rescue.toolIds} />
      <Callout
        tone="caution"
        icon={TriangleAlert}
        title="A grown-up does every step"
        text="Work on a clear table, and keep loose pieces in a tray, away from young children."
      />
      <GuidanceDisclaimer />
    </RescuePage>
  );
}
