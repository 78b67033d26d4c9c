import Toast from 'react-native-toast-message';
import {t} from 'locales';
import {Failure, isRefusal, messageOf} from './failure';

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** A toast younger than this cannot have been read yet. */
const UNREAD_MS = 1500;

let last: {message: string; action?: ToastAction; at: number} | undefined;

export function showToast(message: string, action?: ToastAction): void {
  last = {message, action, at: Date.now()};
  Toast.show({
    type: 'message',
    text1: message,
    props: {action},
    visibilityTime: action ? 8000 : 3500,
  });
}

/** A sheet takes its toast with it when it closes, so one that has only just appeared is shown again. */
export function handToastOn(): void {
  if (last && Date.now() - last.at < UNREAD_MS) {
    showToast(last.message, last.action);
  }
}

/** Says what went wrong, and offers Retry where that could help. */
export function showFailure(error: unknown, retry?: () => void): void {
  // By then the next person may hold the device, and must not repeat the last one's action.
  const signedOut = error instanceof Failure && error.status === 401;
  const action =
    retry && !isRefusal(error) && !signedOut
      ? {label: t('common.retry'), onPress: retry}
      : undefined;
  showToast(messageOf(error), action);
}
