import { MAX_MEASUREMENT_COUNT, type Challenge } from '@kids-stem/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement, type Ref } from 'react';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { ReadAloudButton } from '../guide/read-aloud-button';
import { useUpdateBuild, type Build } from '../projects/build';
import { MeasurementForm, type MeasurementFormHandle } from './measurement-form';
import { ResultChart } from './result-chart';

interface ChallengeSectionProps extends Build {
  /** Refers to the open form, for the guess or for a result. */
  formRef: Ref<MeasurementFormHandle>;
}

/** Guess, test, change one thing and test again. The explanation follows the guess or a skip. */
export function ChallengeSection({
  activeProject,
  project,
  formRef,
}: ChallengeSectionProps): ReactElement {
  const updateBuild = useUpdateBuild(activeProject.id);
  const { predictedValue, measurements } = activeProject;
  const { challenge } = project;
  const tryNumber = measurements.length + 1;
  const hasStarted = predictedValue !== null || measurements.length > 0;
  // Two tries make a comparison. The form opens for a further one only on request.
  const [isFormOpen, setIsFormOpen] = useState(measurements.length < 2);

  function addMeasurement(value: number): boolean {
    const isStored = updateBuild({ measurements: [...measurements, value] });
    if (isStored) setIsFormOpen(tryNumber < 2);
    return isStored;
  }

  function undoLastEntry(): void {
    updateBuild(
      measurements.length > 0
        ? { measurements: measurements.slice(0, -1) }
        : { predictedValue: null },
    );
    setIsFormOpen(true);
  }

  return (
    <>
      <Card>
        <Heading variant="subheading">{challenge.question}</Heading>
        <ResultChart
          unit={challenge.unit}
          predictedValue={predictedValue}
          measurements={measurements}
        />
        {isFormOpen && !hasStarted && (
          <MeasurementForm
            ref={formRef}
            label="Your guess"
            submitLabel="Lock in my guess"
            unit={challenge.unit}
            onSubmit={(value) => updateBuild({ predictedValue: value })}
          />
        )}
        {isFormOpen && hasStarted && (
          <>
            <TryInstruction challenge={challenge} tryNumber={tryNumber} />
            <MeasurementForm
              key={tryNumber}
              ref={formRef}
              label={`Result of try ${tryNumber}`}
              submitLabel="Add to the chart"
              unit={challenge.unit}
              onSubmit={addMeasurement}
            />
          </>
        )}
        <Row justify="space-evenly" gap={0} wrap>
          {hasStarted && (
            <TextButton label="Undo last" color="textSecondary" onPress={undoLastEntry} />
          )}
          {isFormOpen && <TextButton label="Skip" onPress={() => setIsFormOpen(false)} />}
          {!isFormOpen && tryNumber <= MAX_MEASUREMENT_COUNT && (
            <TextButton
              label={hasStarted ? 'Add a try' : 'Take the challenge'}
              onPress={() => setIsFormOpen(true)}
            />
          )}
        </Row>
      </Card>
      {(hasStarted || !isFormOpen) && (
        <Panel tone="primary" icon={Lightbulb} title="Why it works">
          <Text>{project.explanation}</Text>
          <Row gap={12}>
            <Column fill>
              <Text variant="bodyStrong">{project.realWorldUse}</Text>
            </Column>
            <ReadAloudButton text={`${project.explanation} ${project.realWorldUse}`} />
          </Row>
        </Panel>
      )}
    </>
  );
}

function TryInstruction({
  challenge,
  tryNumber,
}: {
  challenge: Challenge;
  tryNumber: number;
}): ReactElement {
  const instructions = [
    { title: 'Test it.', text: challenge.test },
    { title: 'Change one thing.', text: challenge.change },
  ];
  const { title, text } = instructions[tryNumber - 1] ?? {
    title: 'Your idea.',
    text: 'Change just one more thing, and test it the same way.',
  };
  return (
    <Text>
      <Text variant="bodyStrong" color="primaryText">
        {title}
      </Text>{' '}
      {text}
    </Text>
  );
}
