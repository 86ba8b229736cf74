export interface AlertOptions {
  title: string;
  message?: string;
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface AlertService {
  /** Shows a dialog with an OK button and resolves when it closes. */
  show(options: AlertOptions): Promise<void>;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}
