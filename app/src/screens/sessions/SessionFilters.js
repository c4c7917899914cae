import { Chip, Chips } from '../../components/Chips';
import { Segmented } from '../../components/Segmented';
import { useClub } from '../../context/ClubContext';
import { useCategories } from '../../services/sessions';

const WHOSE = [
  { value: 'all', label: "What's on" },
  { value: 'mine', label: 'My bookings' },
  { value: 'coaching', label: 'I coach', needs: 'register.take' },
];

// Filters live in the screen's address, where a flag is either '1' or absent.
const flag = (on) => (on ? '1' : undefined);

export function SessionFilters({ filters, onChange }) {
  const { can } = useClub();
  const { data: categories = [] } = useCategories();
  const offered = categories.filter(
    ({ name, upcoming }) => upcoming || filters.past || name === filters.category,
  );

  return (
    <>
      <Segmented
        label="Show"
        options={WHOSE.filter(({ needs }) => !needs || can.includes(needs))}
        value={WHOSE.find(({ value }) => filters[value])?.value ?? 'all'}
        onChange={(value) => onChange({ mine: flag(value === 'mine'), coaching: flag(value === 'coaching') })}
      />
      <Chips
        label="Category"
        options={[{ value: '', label: 'All' }, ...offered.map(({ name }) => ({ value: name, label: name }))]}
        value={filters.category ?? ''}
        onChange={(category) => onChange({ category: category || undefined })}
      >
        <Chip
          label="Past"
          icon="history"
          selected={filters.past}
          onPress={() => onChange({ past: flag(!filters.past) })}
        />
      </Chips>
    </>
  );
}
