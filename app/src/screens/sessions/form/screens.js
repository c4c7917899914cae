import { sessionForm } from '#rules/schemas/sessions.js';
import { useForm } from '../../../components/form/useForm';
import { Loaded } from '../../../components/Loaded';
import { NoAccess } from '../../../components/Problem';
import { useSnackbar } from '../../../components/useSnackbar';
import { useClub } from '../../../context/ClubContext';
import { useAddSession, useSession } from '../../../services/sessions';
import { useNow } from '../../../utils/useNow';
import { counted } from '../../../utils/words';
import { SessionForm } from './SessionForm';
import { useSessionEdit } from './useSessionEdit';
import { BLANK, copyOf } from './values';

export function NewSession({ navigation, defaults = BLANK }) {
  const { timeZone } = useClub();
  const snackbar = useSnackbar();
  const { mutateAsync } = useAddSession();
  const form = useForm({
    schema: sessionForm(timeZone),
    defaults,
    async onSubmit(values) {
      const { id, kind, laterRepeats } = await mutateAsync(values);
      snackbar(`${counted(laterRepeats + 1, kind)} added`, { tone: 'good' });
      navigation.replace('SessionDetail', { sessionId: id });
    },
  });
  return <SessionForm form={form} />;
}

export function CopySession({ navigation, route }) {
  const { timeZone } = useClub();
  const now = useNow();
  return (
    <Loaded query={useSession(route.params.sessionId)}>
      {(session) => <NewSession navigation={navigation} defaults={copyOf(session, now, timeZone)} />}
    </Loaded>
  );
}

function Editor(props) {
  return <SessionForm form={useSessionEdit(props)} session={props.session} />;
}

export function EditSession({ navigation, route }) {
  const snackbar = useSnackbar();
  const query = useSession(route.params.sessionId);

  function onSaved() {
    snackbar('Changes saved', { tone: 'good' });
    navigation.popTo('SessionDetail', { sessionId: route.params.sessionId });
  }

  return (
    <Loaded query={query}>
      {(session) =>
        session.can.includes('session.edit') ? (
          <Editor key={session.id} session={session} refetch={query.refetch} onSaved={onSaved} />
        ) : (
          <NoAccess />
        )
      }
    </Loaded>
  );
}
