import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getErrorMessage } from './api/errors';

const HANDOVER_WINDOW_MS = 1000;

let lastToast: { params: ToastShowParams; shownAtMs: number } | null = null;

function showToast(type: 'success' | 'error', message: string): void {
  lastToast = { params: { type, text1: message }, shownAtMs: Date.now() };
  Toast.show(lastToast.params);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a toast again in the next host, if its own host unmounted just after it appeared. */
export function handOverRecentToast(): void {
  if (lastToast && Date.now() - lastToast.shownAtMs < HANDOVER_WINDOW_MS)
    Toast.show(lastToast.params);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

/** `error` is a message for the user, or whatever a request or service rejected with. */
export function showErrorToast(error: unknown): void {
  showToast('error', typeof error === 'string' ? error : getErrorMessage(error));
}
