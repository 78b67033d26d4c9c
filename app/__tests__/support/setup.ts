// Hermes lacks these.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;

// Stand-ins for native modules, which need a phone.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = {username, password}),
    resetGenericPassword: async () => (entry = false),
  };
});
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(succeed =>
    succeed({coords: {latitude: 48.137, longitude: 11.575, accuracy: 12}, timestamp: Date.now()}),
  ),
}));
jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render = () => require('react').createElement('MapView', this.props);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('../../src/services/device/files', () => require('./files'));
