import './overlays.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { i18n } from '@app/i18n';
import type {
  AlertOptions,
  AlertService,
  ConfirmOptions,
  NotificationService,
} from '@app/platform';

import { createFakeNotifications } from '../notifications';

const BANNER_DURATION_MS = 4_000;

/** Renders outside the app's tree, as the system's own overlays are. */
function mountOverlay(render: (unmount: () => void) => ReactNode): () => void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  function unmount(): void {
    root.unmount();
    container.remove();
  }

  root.render(render(unmount));
  return unmount;
}

function showDialog({
  title,
  message,
  confirmLabel = i18n.t('platform:alert.ok'),
  cancelLabel,
  isDestructive,
}: AlertOptions & Partial<ConfirmOptions>): Promise<boolean> {
  return new Promise(resolve =>
    mountOverlay(unmount => (
      <dialog
        className="system-alert"
        role="alertdialog"
        aria-label={title}
        ref={dialog => dialog?.showModal()}
        onClose={event => {
          resolve(event.currentTarget.returnValue === 'confirm');
          unmount();
        }}
      >
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        <form method="dialog">
          {cancelLabel && <button value="cancel">{cancelLabel}</button>}
          <button value="confirm" data-destructive={isDestructive}>
            {confirmLabel}
          </button>
        </form>
      </dialog>
    )),
  );
}

export const browserAlerts: AlertService = {
  async show(options) {
    await showDialog(options);
  },
  confirm: showDialog,
};

/** Displays a notification as a banner. A scheduled one is only recorded. */
export function createBrowserNotifications(): NotificationService {
  const notifications = createFakeNotifications();
  return {
    ...notifications,
    async display({ title, body, target }) {
      const unmountBanner = mountOverlay(unmount => (
        <button
          className="system-banner"
          aria-label={`Notification: ${title}`}
          data-title={title}
          data-body={body}
          onClick={() => {
            notifications.press(target);
            unmount();
          }}
        />
      ));
      setTimeout(unmountBanner, BANNER_DURATION_MS);
    },
  };
}
