import Geolocation from '@react-native-community/geolocation';
import {freshFix} from 'services/device/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const UNAVAILABLE = 2;
const TIMEOUT = 3;

/** Each source's answers in turn: after how long, and with what accuracy or error code. */
function answering(sources) {
  Geolocation.getCurrentPosition.mockImplementation((found, failed, {enableHighAccuracy}) => {
    const answers = sources[enableHighAccuracy ? 'satellites' : 'network'];
    const {afterMs = 0, ageMs = 0, code, accuracy, mocked} = answers.shift();
    const coords = {latitude: 48, longitude: 11, accuracy};
    setTimeout(
      () => (code ? failed({code}) : found({coords, mocked, timestamp: Date.now() - ageMs})),
      afterMs,
    );
  });
}

async function outcomeAfter(ms) {
  let outcome;
  const keep = value => (outcome = value);
  freshFix().then(keep, keep);
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

test('a precise position that comes soon beats a rough one, and says if it is mocked', async () => {
  answering({
    satellites: [{afterMs: 2000, accuracy: 4.2, mocked: true}],
    network: [{accuracy: 900}],
  });
  expect(await outcomeAfter(2100)).toMatchObject({accuracyM: 5, mocked: true});
});

test('under approximate-only permission the rough position stands', async () => {
  answering({satellites: [{code: UNAVAILABLE}], network: [{accuracy: 2000}]});
  expect(await outcomeAfter(100)).toMatchObject({accuracyM: 2000, mocked: false});
});

test('indoors nobody waits for the satellites to time out', async () => {
  answering({satellites: [{afterMs: 15_000, code: TIMEOUT}], network: [{accuracy: 80}]});
  expect(await outcomeAfter(4100)).toMatchObject({accuracyM: 80});
});

test('a cached position is passed over', async () => {
  const cached = {ageMs: 600_000, accuracy: 5};
  answering({
    satellites: [cached, {afterMs: 500, accuracy: 12}],
    network: [cached, {afterMs: 900, accuracy: 60}],
  });
  expect(await outcomeAfter(1000)).toMatchObject({accuracyM: 12});
});

test('with no source at all it fails in words', async () => {
  answering({satellites: [{afterMs: 15_000, code: TIMEOUT}], network: [{code: UNAVAILABLE}]});
  expect((await outcomeAfter(15_100)).message).toMatch('Your position cannot be found');
});
