import { formatTime } from '#rules/dates.js';
import { Initials } from '../../components/Initials';
import { MARK_LOOKS } from '../../components/markLooks';
import { Pill, Pills } from '../../components/Pill';
import { Row } from '../../components/Row';
import { BookingPill } from '../../components/SessionPills';
import { useClub } from '../../context/ClubContext';

/** A person, and how their booking stands. Other props go to Row. */
export function BookingRow({ booking, ...row }) {
  const { timeZone } = useClub();
  const { personRef, name, heldUntil, mark } = booking;
  return (
    <Row left={<Initials round id={personRef} name={name} />} title={name} {...row}>
      <Pills>
        <BookingPill booking={booking} />
        {mark && <Pill {...MARK_LOOKS[mark]} label={`Marked ${mark}`} />}
        {heldUntil && <Pill tone="quiet" label={`Held until ${formatTime(heldUntil, timeZone)}`} />}
      </Pills>
    </Row>
  );
}
