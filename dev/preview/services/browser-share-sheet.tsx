import type { ShareSheet } from '@kids-stem/mobile/src/platform/share-sheet';
import { showDialog } from './show-dialog';

export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareContent({ message, photoUri }) {
      await showDialog('Share sheet', () => (
        <>
          {photoUri !== null && <img src={photoUri} alt="Shared photo" />}
          {message !== null && <p>{message}</p>}
        </>
      ));
    },
  };
}
