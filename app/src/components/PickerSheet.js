import { useState } from 'react';
import { List } from './List';
import { Row } from './Row';
import { matchesSearch, SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SEARCH_ABOVE = 8;
const NO_MATCH = { icon: 'magnify', title: 'Nothing matches', message: 'Try fewer letters.' };

/**
 * A Sheet that picks one of `options`, each `{ value, label, says, icon, left, disabled }`, and then closes.
 * The one with `value` is tinted and ticked. A long list gets a search field.
 */
export function PickerSheet({ options, value, onChange, onClose, ...sheet }) {
  const [typed, setTyped] = useState('');

  const close = () => {
    setTyped('');
    onClose();
  };
  const renderOption = (option) => (
    <Row
      key={String(option.value)}
      title={option.label}
      subtitle={option.says}
      icon={option.icon}
      left={option.left}
      disabled={option.disabled}
      selected={option.value === value}
      onPress={() => {
        close();
        return onChange(option.value);
      }}
    />
  );

  if (options.length <= SEARCH_ABOVE) {
    return (
      <Sheet rows onClose={close} {...sheet}>
        {options.map(renderOption)}
      </Sheet>
    );
  }

  const found = options
    .filter(({ label, says }) => !typed || matchesSearch(`${label} ${says ?? ''}`, typed))
    .sort((one, other) => (other.value === value) - (one.value === value));
  return (
    <Sheet fill top={<SearchField value={typed} onChange={setTyped} />} onClose={close} {...sheet}>
      <List plain items={found} keyOf={(option) => option.value} renderItem={renderOption} empty={NO_MATCH} />
    </Sheet>
  );
}
