import { book, cancelBooking } from '../../support/bookings.js';
import { addPaidSession, startPayingClub } from '../../support/money.js';
import { addSession, enrol, newAddress, signUp, startClub } from '../../support/people.js';
import { twoClubFamily } from '../../support/twoClubFamily.js';
import { expect, test } from '../fixtures.js';
import { button, pickerRow, shown, switcher, switchTo, tab } from '../support/frame.js';
import { handsOn } from '../support/hands.js';
import { register } from '../support/newcomer.js';
import { inThread, send } from '../support/thread.js';

/** A paid swimming lesson, and a drama group's rehearsal that overlaps it and is full. */
async function twoClubs(server) {
  const swim = await startPayingClub(server, { name: 'Otters Swimming' });
  const lesson = await addPaidSession(swim, { title: 'Stage 4 lesson', venue: 'Town baths' });
  const director = await signUp(server, { name: 'Dee Okoro' });
  const drama = await startClub(director, { name: 'Footlights Drama', kind: 'community' });
  const rehearsal = await addSession(drama, {
    title: 'Panto rehearsal',
    category: 'Rehearsal',
    venue: 'The Old Chapel',
    startsAt: lesson.startsAt,
    capacity: 1,
  });
  return { swim, drama, rehearsal, lastPlace: await book(drama.founder, rehearsal) };
}

test('a parent joins two clubs, books a child in each, pays, meets a clash and a waitlist, and asks a question', async ({
  server,
  page,
  openAs,
}) => {
  test.slow();
  const { swim, drama, rehearsal, lastPlace } = await twoClubs(server);
  const { press, type } = handsOn(page);
  const main = page.getByRole('main');
  const sheet = page.getByRole('dialog');

  async function bringOnly(child, dateOfBirth) {
    await press('Add a child');
    await type("Child's name", child);
    await type('Date of birth', dateOfBirth);
    await press('Save');
    await expect(sheet).toHaveCount(0);
    await press('Jo Marsh');
  }

  await test.step('accepts an invitation from its e-mail', async () => {
    const email = newAddress();
    await swim.founder.post('/invitations', { email, role: 'member' });
    const [link] = (await server.mailbox.next(email, /invited/)).text.match(/http\S+\/invite\/[\w-]+/);
    await page.goto(link);
    await expect(shown(page, 'You have an invitation')).toBeVisible();
    await register(server, page, 'Jo Marsh', email);
    await bringOnly('Ada Marsh', '2017-05-14');
    await press('Accept invitation');
    await expect(switcher(page)).toContainText(swim.name);
  });

  await test.step('joins a second club by code', async () => {
    await switcher(page).click();
    await press('Join with a code');
    await type('Join code', drama.joinCode.toLowerCase());
    await press('Find club');
    await bringOnly('Ben Marsh', '2019-11-02');
    await press('Join club');
    await expect(switcher(page)).toContainText(drama.name);
  });

  await test.step('books one child, and pays', async () => {
    await switchTo(page, swim);
    for (const name of ['Stage 4 lesson', 'Book']) await press(name);
    // By accessible name: Session Detail has a button with the same text until Checkout covers it.
    await button(page, 'Pay £5.50').click();
    await press('Approve the payment');
    await expect(main).toContainText('The booking is confirmed');
    for (const name of ['Done', 'Home']) await press(name);
    await expect(main).toContainText(/Your next bookings.*Stage 4 lesson.*Ada Marsh.*Confirmed/);
  });

  await test.step('is warned of a clash, and puts the other child on the waitlist', async () => {
    await switchTo(page, drama);
    for (const name of ['Sessions', 'Panto rehearsal']) await press(name);
    await expect(main).toContainText(/This clashes.*Ada Marsh.*Stage 4 lesson.*Otters Swimming/);
    await press('Join waitlist');
    await expect(sheet).toContainText(/Ben Marsh.*No\. 1 on the waitlist/);
    await press('Done');
  });

  await test.step('asks a question in the thread, and is answered', async () => {
    await press('Open chat thread');
    await send(page, 'Is a place likely to come free?');
    const director = await openAs(drama.founder, `/c/${drama.id}/chat/${rehearsal.threadId}`);
    await expect(inThread(director, 'Is a place likely to come free?')).toBeVisible();
    await send(director, 'Ben can have mine.');
    await expect(inThread(page, 'Ben can have mine.')).toBeVisible();
    await press('Back');
  });

  await test.step('gets the place, and sees both children in one agenda', async () => {
    await cancelBooking(drama.founder, lastPlace);
    await expect(main).toContainText(/Your booking.*Ben Marsh.*Confirmed/);
    await press('Back');
    await switcher(page).click();
    await expect(pickerRow(page, swim)).toContainText('for Ada Marsh');
    await expect(pickerRow(page, drama)).toContainText('for Ben Marsh');
    await press('All my clubs');
    await expect(main).toContainText('Clashes with Panto rehearsal at Footlights Drama');
    await expect(main).toContainText('Clashes with Stage 4 lesson at Otters Swimming');
  });
});

test('a switch takes two taps from any tab', async ({ server, openAs }) => {
  const person = await signUp(server);
  const hall = await startClub(person, { name: 'Oakfield Hall' });
  const choir = await startClub(person, { name: 'Ashcombe Choir' });
  const page = await openAs(person, `/c/${hall.id}`);

  for (const name of ['Home', 'Sessions', 'Chat', 'Membership', 'Manage']) {
    await tab(page, name).click();
    await switchTo(page, choir);
    await switchTo(page, hall);
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
  }
});

test('a free booking takes two taps from Sessions, and three for a parent who must say who it is for', async ({
  server,
  openAs,
}) => {
  const { parent, ben, drama } = await twoClubFamily(server);
  const member = await enrol(drama);

  for (const [booker, booked, taps] of [
    [member, member, ['Panto rehearsal', 'Book']],
    [parent, ben, ['Panto rehearsal', ben.name, 'Book']],
  ]) {
    const page = await openAs(booker, `/c/${drama.id}/sessions`);
    for (const name of taps) await handsOn(page).press(name);
    await expect(button(page, 'Done')).toBeVisible();
    expect(await booker.in(drama).list('/bookings')).toMatchObject([
      { personRef: booked.id, status: 'confirmed' },
    ]);
  }
});
