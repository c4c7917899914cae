import { hasEnded } from '#rules/places.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useConfirm } from '../../../components/useConfirm';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useCancelRest, useEditSession } from '../../../services/sessions';
import { counted } from '../../../utils/words';

const FINAL = { tone: 'bad', chevron: false, needsNetwork: true };

function useCancelling({ id, kind, price, updatedAt, laterRepeats }) {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const edit = useEditSession(id);
  const cancelRest = useCancelRest(id);
  const refunds = price > 0 ? 'Those who paid are due a refund, and a pass gets its use back. ' : '';
  const message = `Every booking is cancelled, and everyone booked is told. ${refunds}You can't undo this.`;
  const ask = (title, confirmLabel) =>
    confirm({ title, message, confirmLabel, cancelLabel: 'Go back', danger: true });

  return {
    async one() {
      if (!(await ask(`Cancel this ${kind}?`, `Cancel ${kind}`))) return;
      await edit.mutateAsync({ updatedAt, status: 'cancelled' });
      snackbar(`The ${kind} is cancelled`);
    },
    async rest() {
      if (!(await ask(`Cancel this week and the ${counted(laterRepeats, 'later week')}?`, 'Cancel them')))
        return;
      const { cancelled } = await cancelRest.mutateAsync();
      snackbar(`${counted(cancelled, kind)} cancelled`);
    },
  };
}

/** What the session's coach and the committee can do with it. */
export function OrganiserTools({ session, now }) {
  const navigation = useNavigation();
  const club = useClub();
  const cancel = useCancelling(session);
  const { id, kind, can, status, laterRepeats } = session;
  const mayCancel = status !== 'cancelled' && can.includes('session.edit') && !hasEnded(session, now);

  const tools = [
    club.can.includes('payment.manage') &&
      session.price > 0 && {
        icon: 'cash-check',
        title: 'Who has paid',
        onPress: () => navigation.navigate('WhoHasPaid', { itemType: 'session', itemId: id }),
      },
    club.can.includes('session.create') && {
      icon: 'content-copy',
      title: `Copy this ${kind}`,
      onPress: () => navigation.navigate('CopySession', { sessionId: id }),
    },
    mayCancel && {
      ...FINAL,
      icon: 'calendar-remove-outline',
      title: `Cancel this ${kind}`,
      onPress: cancel.one,
    },
    mayCancel &&
      laterRepeats > 0 && {
        ...FINAL,
        icon: 'repeat-off',
        title: 'Cancel this and later weeks',
        onPress: cancel.rest,
      },
  ].filter(Boolean);

  if (tools.length === 0) return null;
  return (
    <Section title="Organise">
      <Card rows>
        {tools.map((tool) => (
          <Row key={tool.title} {...tool} />
        ))}
      </Card>
    </Section>
  );
}
