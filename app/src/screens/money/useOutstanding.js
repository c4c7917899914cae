import { formatMoney } from '#rules/money.js';
import { useClub } from '../../context/ClubContext';
import { useTotals } from '../../services/payments';
import { OUTSTANDING } from './words';

/** For committee, a list with the notice of what is `unpaid` or `toRefund`, if anything is. */
export function useOutstanding(show, filters) {
  const { can, currency } = useClub();
  const enabled = can.includes('payment.manage');
  const params = { ...filters, show };
  const { data } = useTotals(params, { enabled });
  if (!enabled || !data?.[show]) return [];
  const { icon, says } = OUTSTANDING[show];
  return [
    {
      id: show,
      icon,
      title: says(data.counts[show]),
      subtitle: `${formatMoney(data[show], currency)} in all`,
      opens: ['WhoHasPaid', params],
    },
  ];
}
