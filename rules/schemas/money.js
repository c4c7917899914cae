import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { day, daysInOrder, id, price, requiredText, text } from './common.js';

function countUpTo(most, noun) {
  const message = `Enter 1 to ${most} ${noun}`;
  return z.int(message).min(1, message).max(most, message);
}

const months = countUpTo(LIMITS.months, 'months');

export const newPlan = z.object({
  name: requiredText('Enter a name, like Full year'),
  price,
  periodMonths: months,
});

export const newPassType = z.object({
  name: requiredText('Enter a name, like Ten sessions'),
  price,
  uses: countUpTo(LIMITS.passUses, 'uses'),
  validMonths: months.nullish(),
});

const itemType = z.enum(['session', 'membership', 'pass'], 'Choose session, membership or pass');

/** What is paid for, and for whom. */
export const purchase = z.object({ itemType, itemId: id, personRef: id });

export const newPayment = purchase.extend({
  method: z.enum(['card', 'direct'], 'Choose card or direct').default('card'),
  insteadOfDirect: z.boolean().optional(),
});

export const openDayRange = z.object({ from: day.nullable(), to: day.nullable() }).refine(...daysInOrder);

export const paymentFilters = z
  .object({
    ...purchase.shape,
    from: day,
    to: day,
    show: z.enum(['paid', 'unpaid', 'toRefund', 'refunded'], 'Choose paid, unpaid, toRefund or refunded'),
    search: text(LIMITS.name),
  })
  .partial();
