import {Modal} from 'react-native';
import {act, render, screen} from '@testing-library/react-native';
import {DoubtSheet} from 'screens/attendance/components/DoubtSheet';
import 'locales';

jest.useFakeTimers();

const asking = doubts => <DoubtSheet kind="in" zone="UTC" doubts={doubts} />;
const anyway = () => screen.getByRole('button', {name: 'Clock in anyway'});
const wait = () => act(() => jest.advanceTimersByTime(1000));

test('a doubt that takes the place of another is not answered by a double tap', () => {
  render(asking([{about: 'justPunched', at: 0}]));
  const sheet = screen.UNSAFE_getByType(Modal).instance;
  wait();
  expect(anyway()).toBeEnabled();

  screen.rerender(asking([{about: 'accuracy', accuracyM: 300}]));
  expect(anyway()).toBeDisabled();
  wait();
  expect(anyway()).toBeEnabled();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(sheet);
});
