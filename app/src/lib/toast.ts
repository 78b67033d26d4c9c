import Toast from 'react-native-toast-message';
import {t} from 'locales';
import {isRefusal, messageOf} from './failure';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: {action},
    visibilityTime: action ? 8000 : 3500,
  });
}

/** Says what went wrong, and offers Retry where that could help. */
export function showFailure(error: unknown, retry?: () => void): void {
  const action =
    retry && !isRefusal(error) ? {label: t('common.retry'), onPress: retry} : undefined;
  showToast(messageOf(error), action);
}
