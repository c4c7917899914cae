import { addDays, addMonths, formatDay, localDay } from '#rules/dates.js';
import { openDayRange } from '#rules/schemas/money.js';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { formatRange } from '../../../components/DayRange';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FormScreen';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { useClub } from '../../../context/ClubContext';
import { useNow } from '../../../utils/useNow';

function periodsAround(today) {
  const month = `${today.slice(0, 8)}01`;
  const year = `${today.slice(0, 5)}01-01`;
  const lasting = (from, months) => ({ from, to: addDays(addMonths(from, months), -1) });
  return {
    'All time': { from: undefined, to: undefined },
    'This month': lasting(month, 1),
    'Last month': lasting(addMonths(month, -1), 1),
    'This year': lasting(year, 12),
    'Last year': lasting(addMonths(year, -12), 12),
  };
}

function inWords(from, to) {
  if (from && to) return formatRange({ from, to });
  return from ? `From ${formatDay(from)}` : `Up to ${formatDay(to)}`;
}

function DatesSheet({ from = null, to = null, periods, period, onChoose, onClose }) {
  const form = useForm({
    schema: openDayRange,
    defaults: { from, to },
    guard: false,
    needsNetwork: false,
    onSubmit: (days) => onChoose({ from: days.from ?? undefined, to: days.to ?? undefined }),
  });
  const options = Object.keys(periods).map((name) => ({ value: name, label: name }));
  return (
    <FormSheet
      visible
      form={form}
      title="Dates"
      subtitle="By the day it was paid or, if unpaid, started"
      saveLabel="Show these dates"
      onClose={onClose}
    >
      <Chips
        wrap
        label="Period"
        options={options}
        value={period}
        onChange={(name) => onChoose(periods[name])}
      />
      <FieldRow>
        <DateField optional name="from" label="First day" />
        <DateField optional name="to" label="Last day" />
      </FieldRow>
    </FormSheet>
  );
}

export function DatesFilter({ from, to, onChange }) {
  const [open, setOpen] = useState(false);
  const periods = periodsAround(localDay(useNow(), useClub().timeZone));
  const period = Object.keys(periods).find((name) => periods[name].from === from && periods[name].to === to);

  function choose(days) {
    setOpen(false);
    onChange(days);
  }

  return (
    <>
      <Button
        small
        kind={from || to ? 'primary' : 'outline'}
        icon="calendar-range"
        label={period ?? inWords(from, to)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatesSheet
          from={from}
          to={to}
          periods={periods}
          period={period}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
