import { Row } from '../../components/Row';

export function AgendaRow({ open }) {
  return (
    <Row
      icon="calendar-multiple"
      tone="gold"
      title="All my clubs"
      subtitle="Every booking and duty"
      onPress={() => open('Agenda')}
    />
  );
}
