import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { PictureFrame } from '../../ui/picture-frame';
import { Text } from '../../ui/text';
import { StoredImage } from '../photos/stored-image';
import { RescuePage, type RescueProps } from './rescue-page';
import { useRescueRequest } from './use-rescues';

export function SymptomPage({
  rescue,
  onNext,
}: RescueProps & { onNext: () => void }): ReactElement {
  const { sendRequest, errorText } = useRescueRequest();
  const [symptom, setSymptom] = useState(rescue.symptom);

  async function saveSymptom(): Promise<void> {
    if (await sendRequest((api) => api.updateToyRescue(rescue.id, { symptom }))) onNext();
  }

  return (
    <RescuePage
      rescue={rescue}
      title="What’s wrong with it?"
      errorText={errorText}
      footer={
        <Button
          label="Continue"
          trailingIcon={ArrowRight}
          isDisabled={symptom === null}
          onPress={saveSymptom}
        />
      }
    >
      <PictureFrame color="surfaceMuted" radius="card" aspectRatio={2}>
        <StoredImage imageKey={rescue.imageKey} fit="cover" />
      </PictureFrame>
      <Column gap={8} role="radiogroup">
        {rescue.symptoms.map(({ id, label }) => (
          <OptionCard
            key={id}
            role="radio"
            label={label}
            isSelected={id === symptom}
            onPress={() => setSymptom(id)}
          >
            <Text variant="subheading">{label}</Text>
          </OptionCard>
        ))}
      </Column>
    </RescuePage>
  );
}
