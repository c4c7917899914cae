import escape from 'escape-html';
import { formatMoney } from '#rules/money.js';

export const checkoutPage = ({ amount, currency, description }) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Stand-in card provider</title>
<style>
  body { margin: 0; padding: 10vh 16px; background: whitesmoke; font: 16px/1.4 system-ui, sans-serif }
  main { max-width: 340px; margin: auto; padding: 24px; border-radius: 16px; background: white; text-align: center }
  h1 { margin: 0; font-size: 40px }
  small { color: dimgray }
  form { display: grid; gap: 8px; margin-top: 24px }
  button { padding: 12px; border: 1px solid; border-radius: 8px; background: white; font: inherit; cursor: pointer }
  button:first-child { background: darkslategray; color: white }
</style>
<main>
  <small>Stand-in card provider. No money moves.</small>
  <p>${escape(description)}</p>
  <h1>${formatMoney(amount, currency)}</h1>
  <form method="post">
    <button name="status" value="paid">Approve the payment</button>
    <button name="status" value="failed">Decline the card</button>
    <button name="status" value="pending">Leave it pending</button>
  </form>
</main>`;
