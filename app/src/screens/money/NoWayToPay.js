import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { useClubDetails } from '../../services/clubs';

/** Tells committee when members could not pay a price. */
export function NoWayToPay({ action }) {
  if (useClubDetails().data?.paymentMethods.length !== 0) return null;
  return (
    <Banner
      tone="waiting"
      title="Members have no way to pay yet"
      message="Add payment instructions in Club settings, and they can pay by cash or transfer."
      action={action}
    />
  );
}

/** The same, once a form's price is above zero. */
export function PriceWarning({ form }) {
  return useWatch({ control: form.control, name: 'price' }) > 0 ? <NoWayToPay /> : null;
}
