import { useShowToast } from './toast';

export const SAVE_FAILED_TEXT =
  'That wasn’t saved. Free up some space on this phone and try again.';

/**
 * Returns a function that runs an edit of the local store and returns whether it succeeded.
 * A failure, such as a full disk, is shown to the user.
 */
export function useLocalEdit(): (edit: () => void) => boolean {
  const showToast = useShowToast();
  return (edit) => {
    try {
      edit();
      return true;
    } catch (error) {
      console.warn('The local store refused an edit', error);
      showToast({ text: SAVE_FAILED_TEXT });
      return false;
    }
  };
}
