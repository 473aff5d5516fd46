import { stopConditionSchema, type StopCondition } from '@kids-stem/domain';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { formatCount } from '../../ui/format-text';
import { Text } from '../../ui/text';
import { RescuePage, type RescueProps } from './rescue-page';
import { STOP_CONDITION_TEXT } from './rescue-text';
import { useRescueRequest } from './use-rescues';

const ANSWER_LABELS = { no: 'No', unsure: 'Not sure', yes: 'Yes' };

export type Answers = Partial<Record<StopCondition, keyof typeof ANSWER_LABELS>>;

interface StopQuestionsPageProps extends RescueProps {
  answers: Answers;
  onChange: (answers: Answers) => void;
  onBack: () => void;
}

export function StopQuestionsPage({
  rescue,
  answers,
  onChange,
  onBack,
}: StopQuestionsPageProps): ReactElement {
  const { sendRequest, errorText } = useRescueRequest();
  const remainingCount = stopConditionSchema.options.length - Object.keys(answers).length;

  function submitAnswers(): Promise<boolean> {
    const { id, toyName, toyType, imageKey } = rescue;
    const stopConditions = stopConditionSchema.options.filter(
      (condition) => answers[condition] !== 'no',
    );
    return sendRequest((api) =>
      api.rescueToy({ id, toyName, toyType, imageKey, hazardCheck: { stopConditions } }),
    );
  }

  return (
    <RescuePage
      rescue={rescue}
      title="Is it safe to open?"
      onBack={onBack}
      errorText={errorText}
      footer={
        <Button
          label={
            remainingCount > 0
              ? `${formatCount(remainingCount, 'question')} to go`
              : 'Check my answers'
          }
          isDisabled={remainingCount > 0}
          onPress={submitAnswers}
        />
      }
    >
      {stopConditionSchema.options.map((condition) => (
        <Card key={condition}>
          <ChoiceGroup
            label={STOP_CONDITION_TEXT[condition].question}
            labelVariant="bodyStrong"
            labelsByValue={ANSWER_LABELS}
            selectedValue={answers[condition]}
            onSelect={(answer) => onChange({ ...answers, [condition]: answer })}
          />
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        If this toy has been recalled, don’t open it. Send it back through the recall.
      </Text>
    </RescuePage>
  );
}
