import type { ReactElement } from 'react';
import { useAccount } from '../../account';
import { ConfirmationSheet } from '../../ui/sheet';
import { useLocalEdit } from '../../ui/use-local-edit';
import type { Build } from '../projects/build';

export function DeleteBuildSheet({
  activeProject,
  project,
  onClose,
}: Build & { onClose: () => void }): ReactElement {
  const { store } = useAccount();
  const runEdit = useLocalEdit();

  function deleteBuild(): void {
    onClose();
    runEdit(() => store.deleteActiveProject(activeProject.id));
  }

  return (
    <ConfirmationSheet
      title={`Delete ${project.title}?`}
      text={
        activeProject.status === 'completed'
          ? 'Its photo, note and results are deleted for good, and it no longer counts toward a badge.'
          : 'Your progress is deleted for good. You can start the project again from Ideas.'
      }
      confirmLabel="Delete record"
      cancelLabel="Keep it"
      onConfirm={deleteBuild}
      onCancel={onClose}
    />
  );
}
