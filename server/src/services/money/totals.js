import { sumAllPayments, sumFittingPayments } from '../../repositories/paymentSums.js';

/** The headings that each value of the filter `show` takes in. */
const HEADINGS = {
  paid: ['paid', 'toRefund'],
  unpaid: ['unpaid'],
  toRefund: ['toRefund'],
  refunded: ['refunded'],
};

const under = (sums, show) => sums.filter(({ heading }) => HEADINGS[show].includes(heading));

async function sumsFor(call, { show, ...others }) {
  if (Object.values(others).some(Boolean)) return sumFittingPayments(call, { show, ...others });
  const sums = await sumAllPayments(call);
  return show ? under(sums, show) : sums;
}

export async function totalsOf(call, filters) {
  const sums = await sumsFor(call, filters);
  const total = (field, show) => under(sums, show).reduce((sum, row) => sum + row[field], 0);
  const refunds = total('amount', 'refunded');
  const taken = total('amount', 'paid') + refunds;
  const fees = total('fee', 'paid') + total('fee', 'refunded');
  return {
    taken,
    fees,
    refunds,
    net: taken - fees - refunds,
    unpaid: total('amount', 'unpaid'),
    toRefund: total('amount', 'toRefund'),
    counts: Object.fromEntries(Object.keys(HEADINGS).map((show) => [show, total('count', show)])),
  };
}
