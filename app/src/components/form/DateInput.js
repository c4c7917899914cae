import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { formatDay, formatShortDay, toInstant, toLocal } from '#rules/dates.js';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Sheet } from '../Sheet';
import { Selector } from './Selector';

// The pickers deal in Dates on the device's clocks. Only the day and time that they show are kept.
const dateAt = (day, time) => new Date(toInstant(day, time));

const MODES = {
  date: {
    placeholder: 'Choose a date',
    icon: 'calendar-outline',
    androidSteps: ['date'],
    show: formatDay,
    toDate: (day) => dateAt(day, '12:00'),
    toText: ({ day }) => day,
  },
  datetime: {
    placeholder: 'Choose a date and time',
    icon: 'calendar-clock-outline',
    androidSteps: ['date', 'time'],
    show: (text) => `${formatShortDay(text.slice(0, 10))} ${text.slice(0, 4)}, ${text.slice(11)}`,
    toDate: (text) => dateAt(...text.split('T')),
    toText: ({ day, time }) => `${day}T${time}`,
  },
};

// Android has no dialog for both, so the time's opens once the date's has closed.
function askAndroid([mode, ...later], picker, onPicked) {
  DateTimePickerAndroid.open({
    ...picker,
    mode,
    is24Hour: true,
    onValueChange: (event, value) =>
      later.length > 0 ? askAndroid(later, { value }, onPicked) : onPicked(value),
  });
}

/** The phone's own picker. `value` is text as a browser's date input has it, or empty. */
export function DateInput({ ref, mode, label, value, onChange, min, max, optional, invalid, disabled }) {
  const { placeholder, icon, androidSteps, show, toDate, toText } = MODES[mode];
  const [draft, setDraft] = useState(null);
  const range = {
    minimumDate: min ? dateAt(min, '00:00') : undefined,
    maximumDate: max ? dateAt(max, '23:59') : undefined,
  };

  function keep(date) {
    setDraft(null);
    onChange(toText(toLocal(date)));
  }

  function open() {
    Keyboard.dismiss();
    const wanted = value ? toDate(value) : new Date();
    const { minimumDate = -Infinity, maximumDate = Infinity } = range;
    const start = new Date(Math.min(Math.max(wanted, minimumDate), maximumDate));
    if (Platform.OS === 'android') askAndroid(androidSteps, { value: start, ...range }, keep);
    else setDraft(start);
  }

  return (
    <View style={styles.line}>
      <View style={layout.fill}>
        <Selector
          ref={ref}
          label={label}
          chosen={value && show(value)}
          placeholder={placeholder}
          icon={icon}
          invalid={invalid}
          disabled={disabled}
          onPress={open}
        />
      </View>
      {optional && value && !disabled ? (
        <IconButton
          icon="close-circle"
          label={`Clear ${label}`}
          colour="quiet"
          onPress={() => onChange('')}
        />
      ) : null}
      <Sheet
        visible={draft}
        title={label}
        onClose={() => setDraft(null)}
        footer={<Button label="Done" onPress={() => keep(draft)} />}
      >
        <DateTimePicker
          mode={mode}
          display="spinner"
          locale="en-GB"
          themeVariant="light"
          value={draft}
          onValueChange={(event, date) => setDraft(date)}
          style={styles.wheels}
          {...range}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wheels: { alignSelf: 'center' },
});
