import { formatTime } from '#rules/dates.js';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useClub } from '../../context/ClubContext';
import { BookingPill, Pills } from './pills';

/** A person, and how their booking stands. Other props go to Row. */
export function BookingRow({ booking, ...row }) {
  const { timeZone } = useClub();
  const { personRef, name, heldUntil } = booking;
  return (
    <Row left={<Initials round id={personRef} name={name} />} title={name} {...row}>
      <Pills>
        <BookingPill booking={booking} />
        {heldUntil && <Pill tone="quiet" label={`Held until ${formatTime(heldUntil, timeZone)}`} />}
      </Pills>
    </Row>
  );
}
