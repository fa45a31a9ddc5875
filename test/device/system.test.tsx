import DateTimePicker from '@react-native-community/datetimepicker';
import { render, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { DeviceDatePicker } from '../../src/providers/device/DatePicker';
import { deviceSystem } from '../../src/providers/device/system';

test('only the background counts as leaving, not a system dialog', () => {
  const listener = jest.fn();
  deviceSystem.onBackground(listener);
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active'].forEach(changeTo);
  expect(listener).not.toHaveBeenCalled();
  changeTo('background');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the screen may sleep again once it is let go', async () => {
  deviceSystem.keepAwake()();
  await waitFor(() =>
    expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]),
  );
});

test('settings open on the app’s own page', async () => {
  await deviceSystem.openSettings();
  expect(openSettings).toHaveBeenCalledWith();
});

test('the date picker deals in local days', () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(<DeviceDatePicker label="Bought" value="2027-03-01" onPick={onPick} onClose={onClose} />);
  const [{ value, onValueChange }] = DateTimePicker.mock.lastCall;
  expect(value).toEqual(new Date(2027, 2, 1));

  onValueChange({}, new Date(2027, 1, 28, 23, 30));
  expect(onPick).toHaveBeenCalledWith('2027-02-28');
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
