import { useState } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOffers } from '../../services/memberships';
import { NoWayToPay } from './NoWayToPay';
import { OfferRow } from './offers/OfferRow';
import { OfferSheet } from './offers/OfferSheet';

const WITH_RETIRED = { withRetired: true };

const KINDS = [
  {
    itemType: 'membership',
    title: 'Membership plans',
    hint: 'A subscription for one person. It does not pay for sessions.',
    add: 'Add a plan',
  },
  {
    itemType: 'pass',
    title: 'Passes',
    hint: 'Each use pays for one session, whatever its price.',
    add: 'Add a pass',
  },
];

function Offers({ navigation, entries, onRefresh }) {
  const [editing, setEditing] = useState(null);
  const retired = entries.filter(({ offer }) => offer.retired);
  const rowOf = (entry, look) => (
    <OfferRow key={entry.offer.id} {...entry} {...look} onPress={() => setEditing(entry)} />
  );

  return (
    <Screen onRefresh={onRefresh}>
      <NoWayToPay
        action={{ label: 'Open Club settings', onPress: () => navigation.navigate('ClubSettings') }}
      />
      {KINDS.map(({ itemType, title, hint, add }) => (
        <Section key={itemType} title={title} hint={hint}>
          <Card rows>
            {entries
              .filter((entry) => entry.itemType === itemType && !entry.offer.retired)
              .map((entry) => rowOf(entry))}
            <Row
              needsNetwork
              icon="plus"
              tone="good"
              title={add}
              chevron={false}
              onPress={() => setEditing({ itemType })}
            />
          </Card>
        </Section>
      ))}
      {retired.length > 0 && (
        <Section title="Retired" hint="Nobody can buy these. Those who have one keep it.">
          <Card rows>{retired.map((entry) => rowOf(entry, { tone: 'quiet' }))}</Card>
        </Section>
      )}
      {editing && <OfferSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export function PlansAndPasses({ navigation }) {
  const queries = [useOffers('membership', WITH_RETIRED), useOffers('pass', WITH_RETIRED)];
  return (
    <Loaded query={queries}>
      {(...lists) => (
        <Offers
          navigation={navigation}
          entries={KINDS.flatMap(({ itemType }, index) => lists[index].map((offer) => ({ itemType, offer })))}
          onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
        />
      )}
    </Loaded>
  );
}
