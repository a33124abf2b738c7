import Toast, { type ToastShowParams } from 'react-native-toast-message';

let latest: ToastShowParams | undefined;

function show(toast: ToastShowParams): void {
  latest = toast;
  Toast.show(toast);
}

export function showSuccess(title: string, detail?: string): void {
  show({ type: 'success', text1: title, text2: detail, visibilityTime: 2500 });
}

export function showError(title: string, detail?: string): void {
  show({ type: 'error', text1: title, text2: detail, visibilityTime: 6000 });
}

/** Stays long, since nobody was waiting for it. */
export function showNews(text: string): void {
  show({ type: 'info', text1: text, visibilityTime: 8000 });
}

/** Stays until the returned function is called, which leaves alone any toast that has taken its place. */
export function showUntilDone(text: string): () => void {
  const toast = { type: 'info', text1: text, autoHide: false };
  show(toast);
  return () => {
    if (latest === toast) Toast.hide();
  };
}
