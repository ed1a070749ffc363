import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

interface SystemDialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a sheet that the operating system presents above the app. */
export function SystemDialog({ title, onClose, children }: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog ref={openDialog} className="system-ui" aria-label={title} onClose={onClose}>
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}

/** Resolves when the dialog is closed. */
export async function showSystemMessage(title: string, message: string): Promise<void> {
  const url = /https?:\/\/\S+/.exec(message)?.[0];
  const root = createRoot(document.createElement('div'));
  await new Promise<void>((resolve) => {
    root.render(
      <SystemDialog title={title} onClose={resolve}>
        <p>{message}</p>
        {url && (
          <button type="button" onClick={() => window.open(url, '_blank', 'noopener')}>
            Open the link in a browser
          </button>
        )}
        <form method="dialog">
          <button type="submit">Done</button>
        </form>
      </SystemDialog>,
    );
  });
  root.unmount();
}
