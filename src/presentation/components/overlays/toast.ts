import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeSaveError } from '@presentation/error-messages';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 5000;

export interface ToastContent {
  title: string;
  message?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsAttention = content.isError === true || content.action !== undefined;
  Toast.show({
    type: 'themed',
    props: content,
    visibilityTime: needsAttention ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}

export function showErrorToast(content: ToastContent): void {
  showToast({ ...content, isError: true });
}

export function showSaveError(error: unknown): void {
  showErrorToast(describeSaveError(error));
}

export function hideToast(): void {
  Toast.hide();
}
