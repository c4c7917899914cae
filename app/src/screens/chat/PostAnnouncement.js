import { newAnnouncement } from '#rules/schemas/chat.js';
import { StyleSheet } from 'react-native';
import { FormScreen, FormSection } from '../../components/form/FormScreen';
import { ParagraphField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { useSnackbar } from '../../components/useSnackbar';
import { useClub } from '../../context/ClubContext';
import { useAnnounce } from '../../services/threads';
import { charactersLeft, countdown } from './words';

export function PostAnnouncement({ navigation }) {
  const club = useClub();
  const snackbar = useSnackbar();
  const announce = useAnnounce();
  const form = useForm({
    schema: newAnnouncement,
    defaults: { body: '' },
    async onSubmit(values) {
      const { threadId } = await announce.mutateAsync(values);
      navigation.replace('Thread', { threadId });
      snackbar('Announcement posted', { tone: 'good' });
    },
  });

  return (
    <FormScreen form={form} saveLabel="Post">
      <FormSection
        title="To the whole club"
        hint={`Everyone in ${club.name} sees it on Home and in Chat. They get a notification or an e-mail too, unless they have turned those off.`}
      >
        <ParagraphField
          name="body"
          label="Announcement"
          hint={countdown(charactersLeft(form.watch('body')))}
          inputStyle={styles.letter}
        />
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  letter: { minHeight: 200, textAlignVertical: 'top' },
});
