import {useSyncExternalStore} from 'react';
import {focusManager} from '@tanstack/react-query';

const watch = (notify: () => void): (() => void) => focusManager.subscribe(notify);

/** Whether the app is in the foreground. */
export const isOpen = (): boolean => focusManager.isFocused();

export const useIsOpen = (): boolean => useSyncExternalStore(watch, isOpen);
