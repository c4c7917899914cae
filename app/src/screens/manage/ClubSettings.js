import { formatMoney } from '#rules/money.js';
import { clubSettings } from '#rules/schemas/clubs.js';
import { useState } from 'react';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { ParagraphField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../components/useSnackbar';
import { useChangeClub, useClubDetails } from '../../services/clubs';
import { ClubFields } from '../clubs/ClubFields';

const feeLine = ({ platformFeeFlat, currency }) =>
  platformFeeFlat > 0
    ? `The club pays ${formatMoney(platformFeeFlat, currency)} on each card payment, and nothing on a direct one. Members pay only the listed price.`
    : 'Hatstand charges this club no fee.';

function SettingsForm({ club, onSaved }) {
  const changeClub = useChangeClub();
  const [defaults] = useState(club);
  const form = useForm({
    schema: clubSettings,
    defaults,
    async onSubmit(values) {
      // Only what was edited here is sent, so that it undoes nobody else's change.
      const edited = Object.entries(values).filter(([field, value]) => value !== defaults[field]);
      await changeClub.mutateAsync(Object.fromEntries(edited));
      onSaved();
    },
  });

  return (
    <FormScreen form={form}>
      <ClubFields firstZone={defaults.timeZone} currencyFixed={club.currencyFixed}>
        <FormSection title="Paying the club">
          <ParagraphField
            optional
            name="paymentInstructions"
            label="Payment instructions"
            hint="Give your bank details, or say who takes cash. Members can then choose “Pay the club directly”."
          />
          <ParagraphField
            optional
            name="refundPolicy"
            label="Refund policy"
            hint="Shown at Checkout, before anyone pays."
          />
          <Text colour="quiet">{feeLine(club)}</Text>
        </FormSection>
      </ClubFields>
    </FormScreen>
  );
}

export function ClubSettings({ navigation }) {
  const snackbar = useSnackbar();
  const query = useClubDetails();
  // The form keeps its first values, so it waits for new ones where it can get them.
  const awaitingFresh = query.isFetching && !query.isFetchedAfterMount;

  function onSaved() {
    navigation.goBack();
    snackbar('Settings saved', { tone: 'good' });
  }

  return (
    <Loaded query={awaitingFresh ? { ...query, data: undefined } : query}>
      {(club) => <SettingsForm club={club} onSaved={onSaved} />}
    </Loaded>
  );
}
