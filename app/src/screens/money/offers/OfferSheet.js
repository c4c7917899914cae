import { newPassType, newPlan } from '#rules/schemas/money.js';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/form/FormScreen';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField, PriceField, TextField } from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useSaveOffer } from '../../../services/memberships';
import { PriceWarning } from '../NoWayToPay';

const KINDS = {
  membership: { noun: 'plan', schema: newPlan, blank: { name: '', price: null, periodMonths: 12 } },
  pass: { noun: 'pass', schema: newPassType, blank: { name: '', price: null, uses: 10, validMonths: null } },
};

/** Creates a plan or a pass type or, given the `offer`, edits or retires it. Mount it to open it. */
export function OfferSheet({ itemType, offer, onClose }) {
  const { currency } = useClub();
  const snackbar = useSnackbar();
  const { mutateAsync } = useSaveOffer(itemType);
  const { noun, schema, blank } = KINDS[itemType];

  async function save(changes) {
    const { name, retired } = await mutateAsync({ id: offer?.id, ...changes });
    onClose();
    snackbar(retired ? `${name} is retired` : `${name} is on sale`, { tone: 'good' });
  }

  const form = useForm({ schema, defaults: offer ?? blank, onSubmit: save });

  return (
    <FormSheet
      visible
      form={form}
      title={`${offer ? 'Edit' : 'New'} ${noun}`}
      subtitle={offer && 'What people have already bought stays as it is.'}
      saveLabel="Save"
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <FieldRow>
        <PriceField name="price" label="Price" currency={currency} />
        {itemType === 'pass' ? (
          <NumberField name="uses" label="Uses" />
        ) : (
          <NumberField name="periodMonths" label="Months" />
        )}
      </FieldRow>
      {itemType === 'pass' && (
        <NumberField
          optional
          name="validMonths"
          label="Months it is valid"
          hint="Leave it empty for a pass that never expires."
        />
      )}
      <PriceWarning form={form} />
      {offer && (
        <Button
          needsNetwork
          kind={offer.retired ? 'secondary' : 'danger'}
          label={offer.retired ? 'Put back on sale' : `Retire this ${noun}`}
          disabled={form.dirty}
          onPress={() => save({ retired: !offer.retired })}
        />
      )}
    </FormSheet>
  );
}
