import { LIMITS } from '#rules/limits.js';
import { useClubList, useClubMutation } from './queries';

const inOnePage = (path, params) => ({ path, params: { ...params, limit: LIMITS.page }, list: true });

const OFFER_PATHS = { membership: '/plans', pass: '/pass-types' };

export const MEMBERSHIPS = inOnePage('/memberships');
export const PASSES = inOnePage('/passes');
export const OFFERS = Object.values(OFFER_PATHS).map((path) => inOnePage(path));

const useRead = (read) => useClubList(read.path, read);

export const useMemberships = () => useRead(MEMBERSHIPS);

export const usePasses = () => useRead(PASSES);

/** The club's plans, for the itemType membership, or its pass types, for pass. */
export const useOffers = (itemType, params) => useRead(inOnePage(OFFER_PATHS[itemType], params));

/** Creates a plan or a pass type or, given its `id`, changes it. */
export const useSaveOffer = (itemType) =>
  useClubMutation(({ id, ...body }) =>
    id
      ? { method: 'PATCH', path: `${OFFER_PATHS[itemType]}/${id}`, body }
      : { path: OFFER_PATHS[itemType], body },
  );

export const useNonMembers = (params, options) => useClubList('/memberships/missing', { params, ...options });
