import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';

export function ColumnGuide() {
  return (
    <Section title="Columns it reads" hint="In any order. Other columns are left alone.">
      <Card rows>
        <Row
          icon="email-outline"
          title="Name and E-mail"
          subtitle="The name can be split into First name and Surname"
        />
        <Row
          icon="shield-star-outline"
          tone="gold"
          title="Role"
          subtitle="Such as Player, Coach or Treasurer. Blank means member"
        />
        <Row
          icon="human-male-child"
          tone="good"
          title="For a child"
          subtitle="Parent's e-mail, Parent's name and Date of birth"
        />
      </Card>
    </Section>
  );
}
