import Toast from 'react-native-toast-message';

export function showSuccess(title: string, detail?: string): void {
  Toast.show({ type: 'success', text1: title, text2: detail, visibilityTime: 2500 });
}

export function showError(title: string, detail?: string): void {
  Toast.show({ type: 'error', text1: title, text2: detail, visibilityTime: 6000 });
}

/** Stays long, since nobody was waiting for it. */
export function showNews(text: string): void {
  Toast.show({ type: 'info', text1: text, visibilityTime: 8000 });
}
