import { newReport } from '#rules/schemas/chat.js';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { FormSheet } from '../../../components/form/FormSheet';
import { ParagraphField } from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { Text } from '../../../components/Text';
import { useConfirm } from '../../../components/useConfirm';
import { useCopy } from '../../../components/useCopy';
import { useSnackbar } from '../../../components/useSnackbar';
import { useAccount } from '../../../context/AccountContext';
import { useChatConnected } from '../../../services/conversation';
import { useBlock, useReportMessage } from '../../../services/moderation';
import { authorOf, deletionQuestion } from '../words';

function ReportSheet({ messageId, onClose }) {
  const snackbar = useSnackbar();
  const report = useReportMessage(messageId);
  const form = useForm({
    schema: newReport,
    defaults: { reason: '' },
    async onSubmit(values) {
      await report.mutateAsync(values);
      onClose();
      snackbar('Reported to the committee', { tone: 'good' });
    },
  });
  return (
    <FormSheet visible title="Report this message" form={form} saveLabel="Send report" onClose={onClose}>
      <Text>Only the committee sees a report. It shows them the message and your name.</Text>
      <ParagraphField optional name="reason" label="What is wrong with it?" />
    </FormSheet>
  );
}

/** Gives the function that lists what this person can do with a message. */
function useActions({ thread, conversation, unsent, onReport }) {
  const { user } = useAccount();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const copy = useCopy();
  const block = useBlock();
  const disabled = !useChatConnected();

  async function askToBlock({ authorId, authorName }) {
    const message =
      "You won't see their messages in this club, apart from announcements. They aren't told. You can undo this in Chat, under Blocked.";
    if (!(await confirm({ title: `Block ${authorName}?`, message, confirmLabel: 'Block', danger: true })))
      return;
    await block.mutateAsync(authorId);
    await conversation.readAfresh();
    snackbar(`${authorName} is blocked`);
  }

  const deleting = (verb, message) => ({
    label: `${verb} message`,
    icon: 'trash-can-outline',
    danger: true,
    disabled,
    onPress: async () => (await confirm(deletionQuestion(verb))) && conversation.remove(message),
  });

  const ifUnsent = (message) => [
    { label: 'Try again', icon: 'send', disabled, onPress: () => unsent.retry(message) },
    { label: 'Discard', icon: 'trash-can-outline', danger: true, onPress: () => unsent.discard(message) },
  ];

  const ifAnothers = (message) => [
    {
      label: 'Report message',
      icon: 'flag-outline',
      needsNetwork: true,
      onPress: () => onReport(message.id),
    },
    message.authorId &&
      thread.kind !== 'announcements' && {
        label: `Block ${message.authorName}`,
        icon: 'account-cancel-outline',
        needsNetwork: true,
        onPress: () => askToBlock(message),
      },
    thread.can.includes('report.review') && deleting('Remove', message),
  ];

  return (message) => {
    const copying = {
      label: 'Copy text',
      icon: 'content-copy',
      onPress: () => copy(message.body, 'Message'),
    };
    if (message.state === 'sending') return [copying];
    if (message.state === 'failed') return [copying, ...ifUnsent(message)];
    return [copying, ...(message.authorId === user.id ? [deleting('Delete', message)] : ifAnothers(message))];
  };
}

/** The menu for the chosen `message`, if there is one. */
export function MessageActions({ message, onClose, ...parts }) {
  const { user } = useAccount();
  const [reportingId, setReportingId] = useState(null);
  const actionsFor = useActions({ ...parts, onReport: setReportingId });

  if (reportingId) return <ReportSheet messageId={reportingId} onClose={() => setReportingId(null)} />;
  if (!message) return null;
  return (
    <ActionSheet
      visible
      title={message.authorId === user.id ? 'Your message' : authorOf(message)}
      top={
        <Text colour="quiet" numberOfLines={2}>
          {message.body}
        </Text>
      }
      actions={actionsFor(message)}
      onClose={onClose}
    />
  );
}
