import { addDays, localDay } from '#rules/dates.js';
import { bookAndPay, bookWithPass, INSTRUCTIONS, pay, usesLeft } from '../../support/money.js';
import { newAddress, signUp } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { shown, switcher } from '../support/frame.js';
import { register } from '../support/newcomer.js';

const CHOIR = 'Marden Community Choir';
const FIRST_NAMES = ['Ann', 'Ben', 'Cerys', 'Dev', 'Éilis', 'Femi', 'Gwen', 'Hugh', 'Iris', 'Jon'];
const SURNAMES = ['Ash', 'Birch', 'Khan', 'Lowe', "O'Neill", 'Wu'];

const choirList = () =>
  SURNAMES.flatMap((surname) =>
    FIRST_NAMES.map((first) => ({ name: `${first} ${surname}`, email: newAddress() })),
  );

const inWeek = (week) => addDays(localDay(new Date(), 'Europe/London'), 7 * week - 3);

async function startChoir({ page, press, fill }) {
  await press('Start a club');
  await fill({ 'Club name': CHOIR });
  await press('Choir', 'Start');
  await expect(switcher(page)).toContainText(CHOIR);

  await press('Say how to pay');
  await fill({ 'Payment instructions': INSTRUCTIONS });
  await press('Save');
}

async function importList({ page, press }, list) {
  const file = ['Name,Email,Voice', ...list.map(({ name, email }) => `${name},${email},Alto`)].join('\r\n');
  await press('Bring people in', 'Import people');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({ name: 'singers.csv', buffer: Buffer.from(file), mimeType: 'text/csv' });
  await press('Send 60 invitations', 'Send');
  await expect(shown(page, 'Invited · 60')).toBeVisible();
  await press('Back');
}

async function setUpTerm({ page, main, press, fill }) {
  await press('Add a session');
  await fill({
    Title: 'Weekly rehearsal',
    Category: 'Rehearsals',
    Start: `${inWeek(1)}T19:30`,
    'Repeat weekly until': inWeek(12),
    Venue: "St Mary's hall",
    Capacity: '70',
    Price: '6',
  });
  await press('Save');
  await expect(shown(page, '12 sessions added')).toBeVisible();

  await press('Back', 'Manage', 'Plans and passes', 'Add a plan');
  await fill({ Name: 'Full year', Price: '45' });
  await press('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press('Add a pass');
  await fill({ Name: 'Ten rehearsals', Price: '50' });
  await press('Save');
  await expect(main).toContainText(/Full year12 months£45\.00.*Ten rehearsals10 uses£50\.00/);
  await press('Back');
}

/** Four singers accept. Ann and Dev pay by card, and Ben and Cerys each owe a transfer. */
async function singersArrive(server, list) {
  const [ann, ben, cerys, dev] = await Promise.all(
    list.slice(0, 4).map(async (singer) => {
      const [, id] = (await server.mailbox.next(singer.email, /invited/)).text.match(/\/invite\/([\w-]+)/);
      const person = await signUp(server, singer);
      return person.in(await person.post(`/clubs/${id}/accept`, {}));
    }),
  );
  server.cards.behave({ id: ann.clubId }, 'paid');
  const [[plan], [passType], [first, second]] = await Promise.all(
    ['/plans', '/pass-types', '/sessions'].map((path) => ann.list(path)),
  );
  await pay(ann, plan, 'card');
  await bookAndPay(ann, second, 'card');
  await bookAndPay(dev, second, 'card');
  const transfer = await pay(ben, plan, 'direct');
  await pay(ben, passType, 'card');
  const [pass] = await ben.list('/passes');
  await bookWithPass(ben, second, pass);
  await bookAndPay(cerys, first, 'direct');
  return { ann, ben, cerys, pass, transfer };
}

async function moveOneAndCancelAnother({ main, press, fill }) {
  const rehearsals = main.getByRole('button', { name: /Weekly rehearsal/ });
  await press('Sessions');
  await rehearsals.first().click();
  await press('Edit');
  await fill({ Start: `${addDays(inWeek(1), 1)}T18:00` });
  await press('Save');
  await expect(main).toContainText('18:00–19:00');

  await press('Back');
  await rehearsals.nth(1).click();
  await press('Cancel this session', 'Cancel session');
  await expect(main).toContainText('This session is cancelled');
}

async function refundIt({ main, press }) {
  await press('2 refunds to settle', 'Refund the 2 that are due', 'Refund them');
  await expect(main).toContainText('No refunds to settle');
  await press('Back', 'Back');
}

async function findWhoHasNotPaid({ main, press, fill }, transfer) {
  await press('Manage', '2 payments to come in');
  await expect(main).toContainText(/£51\.00.*Cerys Ash.*Ben Ash/);
  await fill({ 'Search by name or reference': transfer.reference });
  await expect(main).not.toContainText('Cerys Ash');
  await press('Record as paid');
  await fill({ 'Search by name or reference': '' });
  await expect(main).toContainText(/Unpaid · 1.*Cerys Ash/);

  await press('No membership');
  await expect(main.getByText(/^\S+ (Ash|Ellery)$/)).toHaveText(['Cerys Ash', 'Dev Ash', 'Margaret Ellery']);
  await expect(main).toContainText('56 invitations are still open');
}

test("a choir's secretary moves in, sets up a term, changes it, refunds, and finds who has not paid", async ({
  server,
  page,
}) => {
  test.slow();
  await page.goto('/');
  const { press, type } = await register(server, page, 'Margaret Ellery', newAddress());
  const secretary = {
    page,
    main: page.getByRole('main'),
    async press(...names) {
      for (const name of names) await press(name);
    },
    async fill(fields) {
      for (const [label, text] of Object.entries(fields)) await type(label, text);
    },
  };
  const list = choirList();

  await startChoir(secretary);
  await importList(secretary, list);
  await setUpTerm(secretary);
  const { ann, ben, cerys, pass, transfer } = await singersArrive(server, list);

  await moveOneAndCancelAnother(secretary);
  await server.mailbox.next(cerys.email, /Weekly rehearsal/);
  expect(await usesLeft(ben, pass)).toBe(10);

  await refundIt(secretary);
  expect(await ann.list('/payments?show=refunded')).toMatchObject([{ amount: 600 }]);

  await findWhoHasNotPaid(secretary, transfer);
  expect(await ben.list('/memberships')).toMatchObject([{ status: 'active' }]);
});
