import {AppState} from 'react-native';
import {focusManager} from '@tanstack/react-query';
import {isOpen} from 'lib/useIsOpen';
import {startUp} from 'services/startup';

const listeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
});

function become(state) {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}

test('an app that Android closed and reopened before drawing it knows that it is in front', async () => {
  become('active');
  const takeDown = focusManager.subscribe(() => {});
  await startUp();
  become('background');
  expect(isOpen()).toBe(false);
  takeDown();

  become('active');
  await startUp();
  expect(isOpen()).toBe(true);
  expect(listeners.size).toBe(1);
});
