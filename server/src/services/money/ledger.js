// Who has paid: the list, its totals and its export all take the same filters.
import { addDays, localDay, startOfDay } from '#rules/dates.js';
import { plainAmount } from '#rules/money.js';
import { ITEM_NAMES, METHOD_NAMES, STANDING_NAMES, standingOf } from '#rules/payments.js';
import { may } from '#rules/permissions.js';
import { csvOfPages } from '../../csv.js';
import { currentClub } from '../../repositories/clubs.js';
import { pageOfPayments, pageOfPaymentsAsStarted } from '../../repositories/paymentLists.js';
import { totalsOf } from './totals.js';

const EXPORTED_AT_ONCE = 500;

async function filtersFor(call, { from, to, mine, ...others }) {
  const { timeZone } = await currentClub(call);
  return {
    ...others,
    userId: mine || !may(call, 'payment.manage') ? call.user.id : undefined,
    since: from && startOfDay(from, timeZone),
    before: to && startOfDay(addDays(to, 1), timeZone),
  };
}

export const listPayments = async (call, query) => pageOfPayments(call, await filtersFor(call, query));

export const totalPayments = async (call, query) => totalsOf(call, await filtersFor(call, query));

const taken = ({ paidAt, amount }) => (paidAt ? amount : 0);
const fee = (payment) => (payment.paidAt ? payment.fee : 0);
const refunded = ({ refundedAt, amount }) => (refundedAt ? amount : 0);

function columnsFor({ currency, timeZone }) {
  const money = (amountOf) => (payment) => plainAmount(amountOf(payment), currency);
  const dayOf = (field) => (payment) => payment[field] && localDay(payment[field], timeZone);
  return {
    Date: dayOf('datedAt'),
    Payer: ({ payerName }) => payerName,
    For: ({ personName }) => personName,
    Kind: ({ itemType }) => ITEM_NAMES[itemType],
    Item: ({ itemName }) => itemName,
    'Session date': dayOf('startsAt'),
    Method: ({ method }) => METHOD_NAMES[method],
    Status: (payment) => STANDING_NAMES[standingOf(payment)],
    Currency: () => currency,
    Price: money(({ amount }) => amount),
    Taken: money(taken),
    Fee: money(fee),
    Refunded: money(refunded),
    Net: money((payment) => taken(payment) - fee(payment) - refunded(payment)),
    'Refund date': dayOf('refundedAt'),
    Reference: ({ reference }) => reference,
    'Provider reference': ({ providerRef }) => providerRef,
  };
}

export async function exportPayments(steps, query) {
  const read = (work) => steps.transaction(work, { readOnly: true });
  const filters = await read((call) => filtersFor(call, query));
  const pageAfter = (after) =>
    read((call) => pageOfPaymentsAsStarted(call, { ...filters, after, limit: EXPORTED_AT_ONCE }));
  return { filename: 'payments.csv', content: csvOfPages(columnsFor(await read(currentClub)), pageAfter) };
}
