export interface ToastService {
  /** iOS truncates `title` after about 25 characters; essential messages belong in the screen. */
  showToast(title: string): void;
}
