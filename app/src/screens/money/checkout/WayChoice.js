import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { TickRow } from '../../../components/Toggle';

const ON_WAITLIST =
  "You're on the waitlist. Choose now, and a place that comes free is yours at once, even at night.";

export function WayChoice({ ways, chosen, onChoose, waiting }) {
  return (
    <Section title="How to pay" hint={waiting && ON_WAITLIST}>
      <Card rows role="radiogroup" aria-label="How to pay">
        {ways.map(({ id, icon, label, says }) => (
          <TickRow
            key={id}
            role="radio"
            icon={icon}
            label={label}
            says={says}
            value={id === chosen.id}
            onChange={() => onChoose(id)}
          />
        ))}
      </Card>
    </Section>
  );
}
