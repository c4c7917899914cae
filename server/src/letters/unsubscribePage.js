import { linkButton, paragraph, postButton, sheet } from './layout.js';

const STILL_SENT = 'Codes, invitations, receipts and notices about your account still come by e-mail.';

const toSettings = linkButton('Open Notification Settings', '/account/notifications');

const page = (title, ...parts) => sheet({ sender: 'Hatstand', title, parts });

export function unsubscribePage(subscription) {
  if (!subscription) {
    return page(
      'This link no longer works',
      paragraph('If you still have an account, you can stop its e-mails in Notification Settings.'),
      toSettings,
    );
  }
  if (subscription.subscribed) {
    return page(
      'Stop these e-mails?',
      paragraph(
        'None of your clubs will e-mail you reminders, booking changes, announcements or coaches’ messages.',
      ),
      paragraph(STILL_SENT),
      postButton('Unsubscribe'),
    );
  }
  return page(
    'You have unsubscribed',
    paragraph(STILL_SENT),
    paragraph('Changed your mind? Turn e-mails back on in Notification Settings.'),
    toSettings,
  );
}
