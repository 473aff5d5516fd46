import type { ActiveProject } from '@kids-stem/domain';
import { useAccount } from '../../account';
import { getErrorText } from '../../api';
import { useServices } from '../../platform/services-context';
import { useShowToast } from '../../ui/toast';

/** Returns the function that shares a build's photo and note, and nothing else. */
export function useShareBuild(): (activeProject: ActiveProject) => Promise<void> {
  const { images } = useAccount();
  const { shareSheet } = useServices();
  const showToast = useShowToast();

  return async ({ photoKey, note }) => {
    if (photoKey === null && note === null)
      return showToast({ text: 'Add a photo or a note to share.' });
    try {
      // A photo from another device may not be downloaded yet.
      if (photoKey !== null) await images.cacheImage(photoKey);
      await shareSheet.shareContent({
        message: note,
        photoUri: photoKey && images.findUri(photoKey),
      });
    } catch (error) {
      showToast({ text: getErrorText(error) });
    }
  };
}
