import { standingOf } from '#rules/payments.js';
import { useConnection } from '../context/AccountContext';
import { useClub } from '../context/ClubContext';
import { useDownload } from './downloads';
import { checkoutServiceFor } from './checkoutService';
import { useClubList, useClubMutation, useClubQuery } from './queries';

const POLL_MS = 2000;

export const UNPAID = { path: '/payments/unpaid', list: true };
export const MY_PAYMENTS = { path: '/payments', params: { mine: true }, list: true };

/** The part of a payment, an unpaid item or a route's params that names what is bought, and for whom. */
export const purchaseOf = ({ itemType, itemId, personRef }) => ({ itemType, itemId, personRef });

export const purchaseFor = ({ sessionId, personRef }) => ({
  itemType: 'session',
  itemId: sessionId,
  personRef,
});

export const useUnpaid = () => useClubList(UNPAID.path);

/** A purchase as the family's unpaid items list it, or else an empty object. */
export const useUnpaidItem = ({ itemId, personRef }) =>
  useUnpaid().data?.find((item) => item.itemId === itemId && item.personRef === personRef) ?? {};

export const usePayments = (params, options) => useClubList('/payments', { params, ...options });

export const useTotals = (params, options) => useClubQuery('/payments/totals', { params, ...options });

export const usePaidSessions = (params) => useClubList('/payments/sessions', { params });

// A price or a hold from an earlier visit would mislead.
export const useCheckout = (params, options) =>
  useClubQuery('/payments/checkout', { params, store: 'never', gcTime: 0, ...options });

export const usePayment = (id) =>
  useClubQuery(`/payments/${encodeURIComponent(id)}`, {
    refetchInterval: ({ state: { data } }) => data && standingOf(data) === 'pending' && POLL_MS,
  });

/** Gives `startPayment(item)` for this screen's club. It settles once what is on screen has been refetched. */
export function useStartPayment() {
  const connection = useConnection();
  const clubId = useClub().id;
  return (item) =>
    checkoutServiceFor(connection)
      .startPayment({ clubId, ...item })
      .finally(() => connection.caches.refetch({ clubId }));
}

export const usePayWithPass = () =>
  useClubMutation(({ itemId, personRef, passId }) => ({
    path: `/sessions/${itemId}/bookings`,
    body: { personRef, passId },
  }));

/** `step` is cancel, record, refund or decline-refund. */
export const usePaymentStep = (step, method = 'POST') =>
  useClubMutation(({ id }) => ({ method, path: `/payments/${id}/${step}` })).mutateAsync;

/** Gives a function that refunds payments in turn, and stops at the first that fails. */
export function useRefundEach() {
  const { attempt, caches } = useConnection();
  const clubId = useClub().id;
  return async (payments) => {
    const replies = [];
    try {
      for (const { id } of payments) {
        replies.push(await attempt({ method: 'POST', clubId, path: `/payments/${id}/refund` }));
      }
      return replies;
    } finally {
      await caches.refetch({ clubId });
    }
  };
}

export const useRecordPurchase = () => useClubMutation((body) => ({ path: '/payments/received', body }));

export function useExportPayments() {
  const download = useDownload();
  const clubId = useClub().id;
  return (params) =>
    download({ clubId, path: '/payments/export', params, name: 'payments.csv', type: 'text/csv' });
}
