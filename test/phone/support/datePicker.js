import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, screen } from '../phone';

/** Answers the phone's own picker: iOS's one set of wheels, or each of Android's dialogs in turn. */
export async function pick(field, date, androidModes = ['date', 'time']) {
  DateTimePickerAndroid.open.mockClear();
  await press(field);
  if (Platform.OS === 'ios') {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    return press('Done');
  }
  for (const mode of androidModes) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toMatchObject(mode === 'time' ? { mode, value: date } : { mode });
    await act(async () => dialog.onValueChange({}, date));
  }
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(androidModes.length);
}
