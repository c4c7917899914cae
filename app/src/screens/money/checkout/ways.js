import { formatMoney } from '#rules/money.js';
import { counted, dotted } from '../../../utils/words';
import { ITEM_ICONS, METHOD_ICONS } from '../words';

/** The ways to pay for an item, best first. Each has a `method` or a `passId`, and the words for its `button`. */
export function waysToPay({ amount, booking, passes }, { paymentMethods, currency }) {
  if (amount === 0) return [{ id: 'free', button: 'Confirm' }];
  const waiting = booking?.status === 'waitlisted';

  const byPass = passes.map(({ id, name, usesLeft }) => ({
    id,
    passId: id,
    icon: ITEM_ICONS.pass,
    label: 'Use a pass',
    says: dotted(name, `${counted(usesLeft, 'use')} left`),
    button: waiting ? 'Confirm' : 'Pay with pass',
  }));
  const byMethod = [
    !waiting && {
      method: 'card',
      label: 'Pay by card',
      says: 'We e-mail you a receipt',
      button: `Pay ${formatMoney(amount, currency)}`,
    },
    {
      method: 'direct',
      label: 'Pay the club directly',
      says: booking
        ? 'By cash or transfer. The place is kept meanwhile.'
        : 'By cash or transfer. It starts once paid.',
      button: 'Confirm',
    },
  ]
    .filter(({ method }) => paymentMethods.includes(method))
    .map((way) => ({ ...way, id: way.method, icon: METHOD_ICONS[way.method] }));
  return [...byPass, ...byMethod];
}
