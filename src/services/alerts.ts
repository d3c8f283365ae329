export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface AlertService {
  /** Shows a system alert. Resolves to `false` when it is canceled or dismissed. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
