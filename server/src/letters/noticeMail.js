import { bigCode, linkButton, paragraph, sheet, smallPrint } from './layout.js';

const WHY = 'Hatstand e-mails you because it cannot send notifications to a phone of yours.';

/** A notice's words as `{ subject, text, html }`. */
export function noticeMail(
  { title, text, button = 'Open Hatstand' },
  { clubName, isCode, url, unsubscribeUrl },
) {
  const toHtml = (part) => (isCode && /^\d+$/.test(part) ? bigCode(part) : paragraph(part));
  const plainParts = [
    text,
    url && `${button}: ${url}`,
    unsubscribeUrl && `${WHY}\nUnsubscribe: ${unsubscribeUrl}`,
  ];
  const parts = [
    ...text.split(/\n{2,}/).map(toHtml),
    url && linkButton(button, url),
    unsubscribeUrl && smallPrint(WHY, 'Unsubscribe', unsubscribeUrl),
  ];
  return {
    subject: (clubName ? `${clubName}: ${title}` : title).replace(/\s+/g, ' '),
    text: plainParts.filter(Boolean).join('\n\n'),
    html: sheet({ sender: clubName ?? 'Hatstand', title, parts }),
  };
}
