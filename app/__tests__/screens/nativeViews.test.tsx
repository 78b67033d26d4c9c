import {Platform} from 'react-native';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {TimeInput} from 'components/fields/TimeInput';
import {DrawnMap} from 'components/map/DrawnMap';
import {PlaceMap} from 'components/map/PlaceMap';
import {extentOf} from 'components/map/scene';
import {StreetMap} from 'components/map/StreetMap';
import {hasGoogleMapsKey} from 'services/device/maps';
import 'locales';

test("the system's clock picker starts at the field's time and sets it", () => {
  const onChange = jest.fn();
  render(<TimeInput label="Start" value="02:30" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Start: 02:30'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker).toMatchObject({timeZoneName: 'UTC', value: new Date('2020-01-01T02:30Z')});
  picker.onValueChange({}, new Date('2020-01-01T23:05Z'));
  expect(onChange.mock.calls).toEqual([['23:05']]);
});

const scene = {
  sites: [{fenceLat: 48.137, fenceLng: 11.575, fenceRadiusM: 200}],
  position: {lat: 48.138, lng: 11.575, accuracyM: 30},
  trail: [
    {lat: 48.137, lng: 11.575},
    {lat: 48.147, lng: 11.585},
  ],
};

test('Android draws its own map unless it has a Google key', () => {
  render(<PlaceMap {...scene} />);
  const streets = Platform.OS === 'ios' || hasGoogleMapsKey;
  expect(screen.UNSAFE_queryAllByType(StreetMap)).toHaveLength(streets ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType(DrawnMap)).toHaveLength(streets ? 0 : 1);
});

test('the street map shows the fence, the accuracy and the trail, and a tap picks a place', () => {
  const onPick = jest.fn();
  render(<StreetMap {...scene} extent={extentOf(scene)} onPick={onPick} />);
  expect(screen.UNSAFE_getAllByType('Circle').map(({props}) => props.radius)).toEqual([200, 30]);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    {latitude: 48.137, longitude: 11.575},
    {latitude: 48.147, longitude: 11.585},
  ]);
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(3);
  const nativeEvent = {coordinate: {latitude: 1, longitude: 2}};
  fireEvent.press(screen.UNSAFE_getByType('MapView'), {nativeEvent});
  expect(onPick).toHaveBeenCalledWith({lat: 1, lng: 2});
});
