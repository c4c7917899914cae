import { button } from './frame.js';

export const messageBox = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

export const inThread = (page, text) => page.getByRole('log').getByText(text, { exact: true });

export async function send(page, text) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}
