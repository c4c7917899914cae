import { Linking } from 'react-native';
import { addPaidSession, addPassType, startPayingClub } from '../../support/money';
import { enrol } from '../../support/people';
import { followLink, openAs, press, see, server, waitFor } from '../phone';

test("a member buys a pass on the provider's page, and books with it", async () => {
  const club = await startPayingClub(server);
  const [member, session] = [await enrol(club), await addPaidSession(club)];
  await addPassType(club);
  await openAs(member, `/c/${club.id}/membership`);

  await press('Buy a pass');
  await press('Pay £9.00');
  await see('Finish paying');
  const [charge] = server.cards.chargesOf(club);
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(charge.checkoutUrl));
  server.cards.settle(charge, 'paid');
  await see('The pass is ready to use');

  await followLink(`/c/${club.id}/sessions/${session.id}`);
  await press('Book');
  await press('Pay with pass');
  await see('Booking confirmed');
  expect(await member.list('/passes')).toMatchObject([{ usesLeft: 1 }]);
});
