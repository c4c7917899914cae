import { localDay } from '#rules/dates.js';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Pill, Pills } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useConnection } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useMemberships, useOffers, usePasses } from '../../services/memberships';
import { MY_PAYMENTS, usePayments, useUnpaid } from '../../services/payments';
import { useNow } from '../../utils/useNow';
import { PersonCard } from './membership/PersonCard';
import { heldBy, useFamily } from './membership/useFamily';
import { OfferRow } from './offers/OfferRow';
import { OwnPaymentRow } from './OwnPaymentRow';
import { UnpaidItems } from './UnpaidItems';

const RECENT = 5;

function NothingOnSale({ navigation }) {
  const maySell = useClub().can.includes('plan.manage');
  return (
    <EmptyState
      icon="card-account-details-outline"
      title="No plans or passes yet"
      message={
        maySell
          ? 'Set up a membership plan or a pass, and members can buy it here.'
          : "This club doesn't sell any. You can still book its sessions."
      }
      action={
        maySell
          ? { label: 'Set up plans and passes', onPress: () => navigation.navigate('PlansAndPasses') }
          : { label: 'See sessions', onPress: () => navigation.navigate('Sessions') }
      }
    />
  );
}

function OfferChoice({ person, itemType, currentId, offers, onChoose, onClose }) {
  return (
    <Sheet
      rows
      visible
      title={itemType === 'pass' ? 'Choose a pass' : 'Choose a plan'}
      subtitle={`For ${person.name}`}
      onClose={onClose}
    >
      {offers[itemType].map((offer) => (
        <OfferRow
          key={offer.id}
          itemType={itemType}
          offer={offer}
          onPress={() => onChoose(person, itemType, offer)}
        >
          {offer.id === currentId && (
            <Pills>
              <Pill label="Same as before" />
            </Pills>
          )}
        </OfferRow>
      ))}
    </Sheet>
  );
}

function Family({ navigation, memberships, passes, offers }) {
  const holdsAny = (person) => heldBy(person, [...memberships, ...passes]).length > 0;
  const family = useFamily().sort((one, other) => holdsAny(other) - holdsAny(one));
  const today = localDay(useNow(), useClub().timeZone);
  const { data: unpaid = [] } = useUnpaid();
  const [choosing, setChoosing] = useState(null);

  function checkOut(person, itemType, offer) {
    setChoosing(null);
    navigation.navigate('Checkout', { itemType, itemId: offer.id, personRef: person.id });
  }

  const buyFor = (person) => (itemType, currentId) =>
    offers[itemType].length === 1
      ? checkOut(person, itemType, offers[itemType][0])
      : setChoosing({ person, itemType, currentId });

  if ([memberships, passes, ...Object.values(offers)].flat().length === 0)
    return <NothingOnSale navigation={navigation} />;
  return (
    <Section title={family.length > 1 ? 'Your family' : 'Your membership'}>
      {family.map((person) => (
        <PersonCard
          key={person.id}
          person={person}
          memberships={heldBy(person, memberships)}
          passes={heldBy(person, passes)}
          unpaid={heldBy(person, unpaid)}
          offers={offers}
          today={today}
          onBuy={buyFor(person)}
        />
      ))}
      {choosing && (
        <OfferChoice {...choosing} offers={offers} onChoose={checkOut} onClose={() => setChoosing(null)} />
      )}
    </Section>
  );
}

function History({ navigation, payments }) {
  if (payments.length === 0) return null;
  const seeAll = {
    label: 'See all',
    spokenLabel: 'See all your payments',
    onPress: () => navigation.navigate('YourPayments'),
  };
  return (
    <Section title="Payment history" action={payments.length > RECENT && seeAll}>
      <Card rows>
        {payments.slice(0, RECENT).map((payment) => (
          <OwnPaymentRow key={payment.id} payment={payment} />
        ))}
      </Card>
    </Section>
  );
}

export function Membership({ navigation }) {
  const { id } = useClub();
  const { caches } = useConnection();
  const queries = [
    useMemberships(),
    usePasses(),
    useOffers('membership'),
    useOffers('pass'),
    usePayments(MY_PAYMENTS.params),
  ];

  return (
    <Loaded query={queries}>
      {(memberships, passes, membership, pass, payments) => (
        <Screen onRefresh={() => caches.refetch({ clubId: id })}>
          <UnpaidItems />
          <Family
            navigation={navigation}
            memberships={memberships}
            passes={passes}
            offers={{ membership, pass }}
          />
          <History navigation={navigation} payments={payments} />
        </Screen>
      )}
    </Loaded>
  );
}
