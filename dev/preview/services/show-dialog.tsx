import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/**
 * Shows a browser dialog in place of one of the phone's system screens. Resolves with the value
 * passed to `closeDialog`, or with undefined when the user cancels.
 */
export function showDialog<Result>(
  title: string,
  renderContent: (closeDialog: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);

  return new Promise((resolve) => {
    function closeDialog(result?: Result): void {
      root.unmount();
      dialog.remove();
      resolve(result);
    }

    dialog.addEventListener('cancel', () => closeDialog());
    root.render(
      <>
        <h2>{title}</h2>
        {renderContent(closeDialog)}
        <button onClick={() => closeDialog()}>Close dialog</button>
      </>,
    );
    dialog.showModal();
  });
}
