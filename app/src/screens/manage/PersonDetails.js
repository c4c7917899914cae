import { formatDay, localDay } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Initials } from '../../components/Initials';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useCopy } from '../../components/useCopy';
import { useClub } from '../../context/ClubContext';
import { ageAndBirthday } from '../../utils/ages';

export function PersonDetails({ member: { id, personRef, email, dateOfBirth, since, expiresAt } }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const copy = useCopy();
  const dayOf = (instant) => formatDay(localDay(instant, timeZone));
  return (
    <Card rows>
      {email && (
        <Row
          icon="email-outline"
          title="E-mail"
          subtitle={email}
          action={
            <IconButton icon="content-copy" label="Copy address" onPress={() => copy(email, 'Address')} />
          }
        />
      )}
      {dateOfBirth && (
        <Row icon="cake-variant-outline" title="Date of birth" subtitle={formatDay(dateOfBirth)} />
      )}
      {expiresAt ? (
        <Row
          icon="timer-sand"
          tone="waiting"
          title="Waiting for an answer"
          subtitle={`Sent ${dayOf(since)} · ends ${dayOf(expiresAt)}`}
        />
      ) : (
        <Row icon="calendar-check-outline" title="Joined" subtitle={dayOf(since)} />
      )}
      {personRef && (
        <Row
          icon="cash-check"
          title="Payments"
          subtitle="What they have paid, and what they owe"
          onPress={() => navigation.navigate('WhoHasPaid', { personRef, memberId: id })}
        />
      )}
      {personRef && (
        <Row
          icon="chart-box-outline"
          title="Attendance"
          subtitle="The sessions they came to"
          onPress={() => navigation.navigate('PersonAttendance', { personRef })}
        />
      )}
    </Card>
  );
}

/** The rest of the family who are in this club, or the children that an invitation names. */
export function PersonFamily({ member: { family, children } }) {
  const navigation = useNavigation();
  if (family.length + children.length === 0) return null;
  return (
    <Section title={children.length > 0 ? 'Children who join with them' : 'Family in this club'}>
      <Card rows>
        {family.map(({ id, personRef, name, email }) => (
          <Row
            key={id}
            left={<Initials round id={personRef} name={name} />}
            title={name}
            subtitle={email ? `Guardian · ${email}` : 'Child'}
            onPress={() => navigation.push('Person', { memberId: id })}
          />
        ))}
        {children.map((child, index) => (
          <Row key={index} icon="human-child" title={child.name} subtitle={ageAndBirthday(child)} />
        ))}
      </Card>
    </Section>
  );
}
