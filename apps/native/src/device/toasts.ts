export interface Toasts {
  showSuccess(message: string): void;
  showError(message: string): void;
}
