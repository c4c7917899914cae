import { formatShortDay, localDay, toLocal } from '#rules/dates.js';
import { Hero } from '../../components/Hero';
import { useAccount } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';

function partOfDay(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function Greeting({ now }) {
  const { user } = useAccount();
  const { timeZone } = useClub();
  const [givenName] = user.name.split(' ');
  return (
    <Hero
      eyebrow={formatShortDay(localDay(now, timeZone))}
      title={`Good ${partOfDay(toLocal(now).time)}, ${givenName}`}
    />
  );
}
