import { formatInstant } from '#rules/dates.js';
import { LIMITS } from '#rules/limits.js';
import { ITEM_NAMES, itemLine } from '#rules/payments.js';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { PickerSheet } from '../../../components/PickerSheet';
import { useClub } from '../../../context/ClubContext';
import { useOffers } from '../../../services/memberships';
import { usePaidSessions } from '../../../services/payments';
import { ITEM_ICONS } from '../words';

const EVERYTHING = { value: 'everything', label: 'Everything', icon: 'tag-multiple-outline' };
const KINDS = { session: 'All sessions', membership: 'All memberships', pass: 'All passes' };

const option = (itemType, itemId, words) => ({
  value: itemId ?? itemType,
  itemType,
  itemId,
  icon: ITEM_ICONS[itemType],
  ...words,
});

function useOfferOptions(itemType) {
  const { data = [] } = useOffers(itemType, { withRetired: true });
  return data.map(({ id, name }) => option(itemType, id, { label: name, says: ITEM_NAMES[itemType] }));
}

function useSessionOptions() {
  const { timeZone } = useClub();
  const { data = [] } = usePaidSessions({ limit: LIMITS.page });
  return data.map(({ id, title, startsAt }) =>
    option('session', id, {
      label: title,
      says: formatInstant(startsAt, timeZone),
      inFull: itemLine({ itemName: title, startsAt }, timeZone),
    }),
  );
}

export function ItemFilter({ itemType, itemId, onChange }) {
  const [open, setOpen] = useState(false);
  const options = [
    EVERYTHING,
    ...Object.entries(KINDS).map(([kind, label]) => option(kind, undefined, { label })),
    ...useOfferOptions('membership'),
    ...useOfferOptions('pass'),
    ...useSessionOptions(),
  ];
  const value = itemId ?? itemType ?? EVERYTHING.value;
  const find = (wanted) => options.find((each) => each.value === wanted);
  const { label, inFull = label } = find(value) ?? { label: `One ${itemType}` };
  const choose = (chosen) => onChange({ itemType: find(chosen).itemType, itemId: find(chosen).itemId });

  return (
    <>
      <Button
        small
        kind={itemType ? 'primary' : 'outline'}
        icon="tag-outline"
        label={inFull}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title="Payments for"
        options={options}
        value={value}
        onChange={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
