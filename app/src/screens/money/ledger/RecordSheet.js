import { formatMoney } from '#rules/money.js';
import { itemLine, standingOf } from '#rules/payments.js';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useConfirm } from '../../../components/useConfirm';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useOffers } from '../../../services/memberships';
import { usePayments, usePaymentStep, useRecordPurchase } from '../../../services/payments';
import { dotted } from '../../sessions/words';
import { Amount } from '../Amount';
import { ITEM_ICONS, termsOf } from '../words';

function Choices({ person: { personRef, name }, unpaid, offers, onDone }) {
  const { currency, timeZone } = useClub();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const recordPayment = usePaymentStep('record');
  const recordPurchase = useRecordPurchase().mutateAsync;

  const owed = unpaid.filter((payment) => standingOf(payment) === 'unpaid');
  const isOwed = (offer) => owed.some((payment) => payment.itemId === offer.id && payment.personRef === personRef);
  const choices = [
    ...owed.map((payment) => ({
      ...payment,
      title: itemLine(payment, timeZone),
      says: dotted('Unpaid', payment.personName),
      tone: 'waiting',
      send: () => recordPayment(payment),
    })),
    ...Object.entries(offers).flatMap(([itemType, list]) =>
      list
        .filter((offer) => offer.price > 0 && !isOwed(offer))
        .map((offer) => ({
          id: offer.id,
          itemType,
          amount: offer.price,
          personName: name,
          title: offer.name,
          says: termsOf(offer),
          send: () => recordPurchase({ itemType, itemId: offer.id, personRef }),
        })),
    ),
  ];

  async function record({ amount, title, personName, send }) {
    const sum = formatMoney(amount, currency);
    const message = `This marks ${title} as paid for ${personName}, and e-mails a receipt.`;
    if (!(await confirm({ title: `Has the club had ${sum}?`, message, confirmLabel: 'Record as paid' }))) return;
    await send();
    onDone();
    snackbar(`Recorded ${sum} for ${personName}`, { tone: 'good' });
  }

  if (choices.length === 0) {
    return <EmptyState compact icon="cash-check" title="Nothing to pay for" message="They owe nothing, and no plan or pass is on sale." />;
  }
  return choices.map((choice) => (
    <Row
      needsNetwork
      key={choice.id}
      icon={ITEM_ICONS[choice.itemType]}
      tone={choice.tone}
      title={choice.title}
      subtitle={choice.says}
      right={<Amount value={choice.amount} />}
      onPress={() => record(choice)}
    />
  ));
}

/** Records cash or a transfer from a `person`: for what they owe, or for a plan or pass. Mount it to open it. */
export function RecordSheet({ person, onClose }) {
  const queries = [usePayments({ personRef: person.personRef, show: 'unpaid' }, { store: 'never', gcTime: 0 }), useOffers('membership'), useOffers('pass')];
  return (
    <Sheet rows visible title="What was it for?" subtitle={person.name} onClose={onClose}>
      <Loaded compact query={queries}>
        {(unpaid, membership, pass) => <Choices person={person} unpaid={unpaid} offers={{ membership, pass }} onDone={onClose} />}
      </Loaded>
    </Sheet>
  );
}
