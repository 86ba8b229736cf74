import type { AlertOptions, AlertService } from '@app/platform';

export interface FakeAlerts extends AlertService {
  readonly shownAlerts: AlertOptions[];
  /** Adds an answer for the next confirm, which is cancelled when none is queued. */
  queueAnswer(isConfirmed: boolean): void;
}

export function createFakeAlerts(): FakeAlerts {
  const shownAlerts: AlertOptions[] = [];
  const queuedAnswers: boolean[] = [];
  return {
    shownAlerts,
    queueAnswer(isConfirmed) {
      queuedAnswers.push(isConfirmed);
    },
    async show(options) {
      shownAlerts.push(options);
    },
    async confirm(options) {
      shownAlerts.push(options);
      return queuedAnswers.shift() ?? false;
    },
  };
}
