import { deviceTimeZone } from '#rules/dates.js';
import { newClub } from '#rules/schemas/clubs.js';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { useSnackbar } from '../../components/useSnackbar';
import { useOpen } from '../../navigation/useOpen';
import { useStartClub } from '../../services/clubs';
import { ClubFields } from './ClubFields';

export function StartClub() {
  const open = useOpen();
  const snackbar = useSnackbar();
  const startClub = useStartClub();
  const timeZone = deviceTimeZone();
  const form = useForm({
    schema: newClub,
    defaults: { name: '', kind: null, currency: 'GBP', timeZone },
    async onSubmit(values) {
      const club = await startClub.mutateAsync(values);
      open('Club', { clubId: club.id });
      snackbar(`${club.name} is ready`, { tone: 'good' });
    },
  });

  return (
    <FormScreen form={form} saveLabel="Start">
      <Banner
        tone="gold"
        icon="hat-fedora"
        title="You'll be its first committee member"
        message="Then you can add sessions, invite people and share the work."
      />
      <ClubFields firstZone={timeZone} />
    </FormScreen>
  );
}
