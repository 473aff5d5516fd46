import { useAccount, useStoredValue } from '../../account';
import { useLocalEdit } from '../../ui/use-local-edit';
import { confirmDraftValue, type ConfirmDraft, type DraftItem } from './confirm-draft';

interface ConfirmDraftState {
  draft: ConfirmDraft;
  /** Stores the result of `transform`, which needs confirming again. Returns false on failure. */
  editItems: (transform: (items: DraftItem[]) => DraftItem[]) => boolean;
}

export function useConfirmDraft(): ConfirmDraftState {
  const { store } = useAccount();
  const [draft, setDraft] = useStoredValue(confirmDraftValue);
  const runEdit = useLocalEdit();

  return {
    draft,
    editItems(transform) {
      const latestDraft = store.getValue(confirmDraftValue);
      return runEdit(() =>
        setDraft({ ...latestDraft, isConfirmed: false, items: transform(latestDraft.items) }),
      );
    },
  };
}
