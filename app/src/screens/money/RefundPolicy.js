import { Section } from '../../components/Section';

const UNWRITTEN = 'If the club cancels, a refund is due. If you cancel, the committee decides.';

export function RefundPolicy({ club }) {
  return <Section title="Refund policy" hint={club.refundPolicy || UNWRITTEN} />;
}
