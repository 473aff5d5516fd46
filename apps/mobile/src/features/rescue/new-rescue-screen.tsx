import { suggestToyType, type ToyType } from '@kids-stem/domain';
import { Redirect } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { createId, useAccount } from '../../account';
import { Button } from '../../ui/button';
import { ErrorCallout } from '../../ui/callout';
import { DiscardGuard } from '../../ui/discard-guard';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { getNameErrorText } from '../materials/material-text';
import { PhotoField } from '../photos/photo-field';
import { RescueGate } from './rescue-gate';
import { TOY_TYPE_LABELS } from './rescue-text';
import { ToyTypeGrid } from './toy-type-grid';
import { useRescueRequest } from './use-rescues';

export function NewRescueScreen(): ReactElement {
  return <RescueGate>{() => <NewRescueForm />}</RescueGate>;
}

function NewRescueForm(): ReactElement {
  const { images } = useAccount();
  const { sendRequest, errorText } = useRescueRequest();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [id] = useState(createId);
  const [toyName, setToyName] = useState('');
  const [imageKey, setImageKey] = useState<string | null>(null);
  const [chosenToyType, setChosenToyType] = useState<ToyType | null>(null);
  const [status, setStatus] = useState<'editing' | 'incomplete' | 'created'>('editing');
  const suggestedToyType = suggestToyType(toyName);
  const toyType = chosenToyType ?? suggestedToyType;
  const nameErrorText = getNameErrorText(toyName);

  async function createRescue(): Promise<void> {
    if (nameErrorText !== null || imageKey === null) {
      scrollRef.current?.scrollTo({ y: 0 });
      return setStatus('incomplete');
    }
    const isCreated = await sendRequest(async (api) => {
      await images.uploadPhoto(imageKey);
      return api.rescueToy({ id, toyName, imageKey, toyType });
    });
    if (isCreated) setStatus('created');
  }

  if (status === 'created') return <Redirect href={`/rescue/${id}`} />;
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Which toy is broken?" />}
      footer={
        <>
          <ErrorCallout text={errorText} />
          <Button label="Start the safety check" trailingIcon={ArrowRight} onPress={createRescue} />
        </>
      }
    >
      <TextField
        label="Toy name"
        placeholder="Like “RC monster truck”"
        returnKeyType="done"
        value={toyName}
        errorText={status === 'incomplete' ? nameErrorText : null}
        onChangeText={setToyName}
      />
      <Row gap={12}>
        <PhotoField
          kind="toy"
          title="Photo of the toy"
          hint="Show the whole toy, before you open anything."
          photoKey={imageKey}
          onChange={setImageKey}
        />
        <Column fill>
          {status === 'incomplete' && imageKey === null ? (
            <ErrorCallout text="Add a photo of the toy" />
          ) : (
            <Text color="textSecondary">A photo reminds you how it fits back together.</Text>
          )}
        </Column>
      </Row>
      <Column gap={2}>
        <Heading>What kind of toy is it?</Heading>
        <Text color="textSecondary">
          {suggestedToyType === 'unknown'
            ? 'Pick the closest picture.'
            : `Our guess: ${TOY_TYPE_LABELS[suggestedToyType]}. Tap another if we got it wrong.`}
        </Text>
      </Column>
      <ToyTypeGrid
        suggestedToyType={suggestedToyType}
        selectedToyType={toyType}
        onSelect={setChosenToyType}
      />
      {(toyName !== '' || imageKey !== null) && <DiscardGuard />}
    </Screen>
  );
}
