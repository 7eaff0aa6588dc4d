import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './api/errors';

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

/** `error` is a message for the user, or whatever a request or service rejected with. */
export function showErrorToast(error: unknown): void {
  showToast('error', typeof error === 'string' ? error : getErrorMessage(error));
}
