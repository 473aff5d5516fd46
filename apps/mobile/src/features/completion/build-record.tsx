import { MAX_NOTE_LENGTH } from '@kids-stem/domain';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { TextField } from '../../ui/text-field';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { HelpLinks } from '../guide/help-links';
import { ChallengeSection } from '../learning/challenge-section';
import type { MeasurementFormHandle } from '../learning/measurement-form';
import { PhotoField } from '../photos/photo-field';
import { useUpdateBuild, type Build } from '../projects/build';
import { useShareBuild } from './use-share-build';

interface BuildRecordProps extends Build {
  header?: { title: string; subtitle: string };
  /** Shown before the photo, the note and the challenge. */
  introduction: ReactNode;
  /** Shown after them. */
  children: ReactNode;
  /** Leaves the screen. Save and Back both call it once all typed text is stored. */
  onSave: () => void;
}

/** The screen of a completed build. It stores the photo and the note as they change. */
export function BuildRecord({
  activeProject,
  project,
  header,
  introduction,
  children,
  onSave,
}: BuildRecordProps): ReactElement {
  const updateBuild = useUpdateBuild(activeProject.id);
  const shareBuild = useShareBuild();
  const formRef = useRef<MeasurementFormHandle>(null);
  // Null until the user types, so that a note from another device still appears.
  const [noteText, setNoteText] = useState<string | null>(null);
  const isNoteTooLong = noteText !== null && exceedsNoteLimit(noteText);

  function saveNote(text: string): boolean {
    return !exceedsNoteLimit(text) && updateBuild({ note: text.trim() || null });
  }

  function changeNote(text: string): void {
    setNoteText(text);
    saveNote(text);
  }

  function saveRecord(): void {
    const isNoteStored = noteText === null || saveNote(noteText);
    const isMeasurementStored = formRef.current?.submitPendingText() ?? true;
    if (isNoteStored && isMeasurementStored) onSave();
  }

  useHardwareBack(saveRecord);

  return (
    <Screen
      gap={12}
      header={header && <ScreenHeader {...header} onBack={saveRecord} />}
      footer={
        <Row gap={12}>
          <Column fill>
            <Button
              label="Share"
              icon={Share}
              variant="secondary"
              isDisabled={isNoteTooLong}
              onPress={() => shareBuild(activeProject)}
            />
          </Column>
          <Column fill>
            <Button label="Save" isDisabled={isNoteTooLong} onPress={saveRecord} />
          </Column>
        </Row>
      }
    >
      {introduction}
      <Row gap={12} align="flex-start">
        <PhotoField
          kind="completion"
          title="Show off your build"
          hint="Photograph the build, not the builder."
          photoKey={activeProject.photoKey}
          onChange={(photoKey) => updateBuild({ photoKey })}
        />
        <Column fill>
          <TextField
            label="Note"
            isLabelHidden
            multiline
            placeholder="What did you find out?"
            value={noteText ?? activeProject.note ?? ''}
            errorText={
              isNoteTooLong ? `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer` : null
            }
            onChangeText={changeNote}
          />
        </Column>
      </Row>
      <ChallengeSection activeProject={activeProject} project={project} formRef={formRef} />
      {children}
      <HelpLinks troubleshooting={project.troubleshooting} />
    </Screen>
  );
}

function exceedsNoteLimit(text: string): boolean {
  return [...text.trim()].length > MAX_NOTE_LENGTH;
}
