import { createTransport } from 'nodemailer';

export default function openMail({ smtpUrl, mailFrom, publicUrl }) {
  const from = mailFrom ?? { name: 'Hatstand', address: `hatstand@${new URL(publicUrl).hostname}` };
  return createTransport(smtpUrl, { from });
}
