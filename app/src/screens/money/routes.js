import { MEMBERSHIPS, OFFERS, PASSES } from '../../services/memberships';
import { MY_PAYMENTS, UNPAID } from '../../services/payments';
import { Checkout } from './Checkout';
import { Membership } from './Membership';
import { Payment } from './Payment';
import { PlansAndPasses } from './PlansAndPasses';
import { WhoHasPaid } from './WhoHasPaid';
import { YourPayments } from './YourPayments';

export default [
  {
    name: 'Membership',
    place: 'tab',
    path: 'membership',
    title: 'Membership',
    component: Membership,
    icon: 'card-account-details-outline',
    warm: [MEMBERSHIPS, PASSES, ...OFFERS, UNPAID, MY_PAYMENTS],
  },
  {
    name: 'Checkout',
    place: 'club',
    path: 'checkout/:itemType/:itemId/:personRef',
    title: 'Checkout',
    component: Checkout,
  },
  { name: 'YourPayments', place: 'club', path: 'payments', title: 'Your payments', component: YourPayments },
  { name: 'Payment', place: 'club', path: 'payments/:paymentId', title: 'Payment', component: Payment },
  {
    name: 'WhoHasPaid',
    place: 'club',
    path: 'who-has-paid',
    title: 'Who has paid',
    component: WhoHasPaid,
    needs: 'payment.manage',
    icon: 'cash-check',
    tile: { group: 'money', says: 'Totals, records and refunds' },
  },
  {
    name: 'PlansAndPasses',
    place: 'club',
    path: 'plans',
    title: 'Plans and passes',
    component: PlansAndPasses,
    needs: 'plan.manage',
    icon: 'tag-multiple-outline',
    tile: { group: 'money', says: 'What members can buy' },
  },
];
