import { Redirect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import { MotiView } from 'moti';
import { useEffect, useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAccount } from '../../account';
import { useIsOnline, useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { HoldButton } from '../../ui/hold-button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { CloseButton } from '../../ui/screen-header';
import { useAnnouncement } from '../../ui/use-announcement';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { useRouteBuild, useUpdateBuild, type Build } from '../projects/build';
import { formatStepProgress, getStepIndex } from '../projects/project-progress';
import { HelpLinks } from './help-links';
import { PictureStep } from './picture-step';
import { ReadAloudButton } from './read-aloud-button';
import { formatSpokenStep } from './step-content';
import { TextStep } from './text-step';

// A second tap on Next within this interval would skip a step that nobody has read.
const DOUBLE_TAP_INTERVAL_MS = 400;

export function GuideScreen(): ReactElement {
  const build = useRouteBuild();
  if (!build || build.activeProject.status === 'abandoned') return <NotFoundScreen />;
  if (build.activeProject.status === 'completed')
    return <Redirect href={`/completion/${build.activeProject.id}`} />;
  return <Guide {...build} />;
}

// The step comes from the stored ActiveProject and never from the route, so no link can skip one.
function Guide({ activeProject, project }: Build): ReactElement {
  const { images } = useAccount();
  const { device } = useServices();
  const isOnline = useIsOnline();
  const updateBuild = useUpdateBuild(activeProject.id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const stepIndex = getStepIndex({ activeProject, project });
  const step = project.steps[stepIndex];
  const isLastStep = stepIndex === project.steps.length - 1;

  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => {
    if (isOnline) void images.prefetchProjectImages(project);
  }, [images, isOnline, project]);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);
  useAnnouncement(step ? `${formatStepProgress({ activeProject, project })}. ${step.title}` : null);

  if (!step) return <NotFoundScreen />;

  function tickStep(): void {
    const status = isLastStep ? 'completed' : 'active';
    updateBuild({ status, currentStep: stepIndex + 1 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      hasScrollButton
      header={
        <Row gap={12}>
          <CloseButton />
          <Column fill>
            <ProgressBar
              label="Steps done"
              value={stepIndex}
              maxValue={project.steps.length}
              height={14}
            />
          </Column>
          <ReadAloudButton key={stepIndex} text={formatSpokenStep(step)} />
        </Row>
      }
      footer={
        <Row gap={12} align="flex-end">
          {stepIndex > 0 && (
            <Button
              label="Previous step"
              icon={ArrowLeft}
              isIconOnly
              size="large"
              variant="secondary"
              onPress={() => updateBuild({ currentStep: stepIndex - 1 })}
            />
          )}
          <Column fill>
            {step.adult ? (
              <HoldButton onConfirm={tickStep} />
            ) : (
              <Button
                label={isLastStep ? 'Finish' : 'Next'}
                icon={Check}
                size="large"
                throttleMs={DOUBLE_TAP_INTERVAL_MS}
                onPress={tickStep}
              />
            )}
          </Column>
        </Row>
      }
    >
      <MotiView
        key={stepIndex}
        from={{ opacity: 0.3, translateY: 12 }}
        animate={{ opacity: 1, translateY: 0 }}
        transition={{ type: 'timing', duration: 200 }}
        style={{ flexGrow: 1, gap: 12 }}
      >
        {step.imageKey === null ? (
          <TextStep project={project} step={step} />
        ) : (
          <PictureStep project={project} step={step} imageKey={step.imageKey} />
        )}
        <HelpLinks troubleshooting={project.troubleshooting} />
      </MotiView>
    </Screen>
  );
}
