import { SESSION_DETAILS, sessionForm } from '#rules/schemas/sessions.js';
import { useState } from 'react';
import { useForm } from '../../../components/form/useForm';
import { useClub } from '../../../context/ClubContext';
import { useEditSession } from '../../../services/sessions';
import { inWords, LABELS, valuesOf } from './values';

/**
 * The form that edits a session. If someone else has saved it meanwhile, their changes go into the fields
 * that were left alone here, and the form lists them before anything is saved.
 */
export function useSessionEdit({ session, refetch, onSaved }) {
  const club = useClub();
  const { mutateAsync } = useEditSession(session.id);
  const [opened, setOpened] = useState(session);

  async function catchUp(values) {
    const { data: latest } = await refetch({ throwOnError: true });
    const lines = [];
    for (const field of SESSION_DETAILS.filter((each) => latest[each] !== opened[each])) {
      const clashes = values[field] !== opened[field] && values[field] !== latest[field];
      if (!clashes) form.setValue(field, latest[field]);
      lines.push(
        `• ${LABELS[field]} is now ${inWords(field, latest, club)}${clashes ? ' (yours will replace it)' : ''}`,
      );
    }
    setOpened(latest);
    return lines;
  }

  async function onSubmit(values) {
    try {
      await mutateAsync({ ...values, updatedAt: opened.updatedAt });
    } catch (error) {
      if (error.code !== 'outdated') throw error;
      throw new Error(
        [`${error.message}:`, ...(await catchUp(values)), 'Check the form, then save again.'].join('\n'),
      );
    }
    onSaved();
  }

  const form = useForm({ schema: sessionForm(club.timeZone), defaults: valuesOf(opened), onSubmit });
  return form;
}
