import { formatInstant } from '#rules/dates.js';
import { counted, dotted } from '../../utils/words';

export const ITEM_ICONS = {
  session: 'calendar-outline',
  membership: 'card-account-details-outline',
  pass: 'ticket-confirmation-outline',
};

export const METHOD_ICONS = { card: 'credit-card-outline', direct: 'bank-outline' };

export const OUTSTANDING = {
  unpaid: {
    label: 'Unpaid',
    icon: 'clock-outline',
    says: (count) => `${counted(count, 'payment')} to come in`,
  },
  toRefund: {
    label: 'To refund',
    icon: 'cash-refund',
    says: (count) => `${counted(count, 'refund')} to settle`,
  },
};

/** The line under one of the family's own purchases. It names the person only where there is a choice. */
export const whoAndWhen = ({ personName, startsAt }, { dependants, timeZone }) =>
  dotted(dependants.length > 0 && personName, startsAt && formatInstant(startsAt, timeZone));

/** 12 months, for a plan. 10 uses · valid for 6 months, for a pass type. */
export const termsOf = ({ periodMonths, uses, validMonths }) =>
  periodMonths
    ? counted(periodMonths, 'month')
    : dotted(counted(uses, 'use'), validMonths && `valid for ${counted(validMonths, 'month')}`);
