import { addDays, addMonths, formatDay } from '#rules/dates.js';
import { dayRange } from '#rules/schemas/register.js';
import { useState } from 'react';
import { Chips } from './Chips';
import { DateField } from './form/DateField';
import { FormSheet } from './form/FormSheet';
import { useForm } from './form/useForm';

const OWN = 'Dates…';

/** The ready-made ranges, by name. Each ends today. */
export const rangesTo = (to) => ({
  '4 weeks': { from: addDays(to, -27), to },
  '3 months': { from: addDays(addMonths(to, -3), 1), to },
  '12 months': { from: addDays(addMonths(to, -12), 1), to },
});

export const formatRange = ({ from, to }) => `${formatDay(from)} – ${formatDay(to)}`;

function RangeSheet({ value, onChange, onClose }) {
  function onSubmit(days) {
    onChange(days);
    onClose();
  }
  const form = useForm({ schema: dayRange, defaults: value, onSubmit, guard: false, needsNetwork: false });
  return (
    <FormSheet visible form={form} title="Choose dates" saveLabel="Show" onClose={onClose}>
      <DateField name="from" label="First day" />
      <DateField name="to" label="Last day" />
    </FormSheet>
  );
}

/** Chips that pick a `value` of `{ from, to }`: a range that ends `today`, or any two days. */
export function DayRange({ today, value, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const ranges = rangesTo(today);
  const names = Object.keys(ranges);
  return (
    <>
      <Chips
        label="Dates"
        options={[...names, OWN].map((name) => ({ value: name, label: name }))}
        value={names.find((name) => ranges[name].from === value.from && value.to === today) ?? OWN}
        onChange={(name) => (name === OWN ? setChoosing(true) : onChange(ranges[name]))}
      />
      {choosing && <RangeSheet value={value} onChange={onChange} onClose={() => setChoosing(false)} />}
    </>
  );
}
