import { Hero } from '../../components/Hero';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stat, Stats } from '../../components/Stat';
import { Tiles } from '../../components/Tiles';
import { useQueryState } from '../../components/useQueryState';
import { useConnection } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useMenu } from '../../navigation/useMenu';
import { useMemberCounts } from '../../services/members';
import { NeedsYou } from './NeedsYou';

/** The heading for each `group` that a route's tile can name, the most used first. */
const GROUPS = {
  sessions: "What's on",
  money: 'Money',
  chat: 'Messages',
  people: 'People',
  club: 'The club',
};

function HeadCount({ adults, dependants, invited }) {
  return (
    <Stats>
      <Stat label={adults === 1 ? 'Adult' : 'Adults'} value={adults} />
      <Stat label={dependants === 1 ? 'Child' : 'Children'} value={dependants} />
      <Stat label="Invited" value={invited} />
    </Stats>
  );
}

export function Manage() {
  const { id } = useClub();
  const { caches } = useConnection();
  const counts = useMemberCounts();
  // The tools need no data, so they stay put whatever becomes of the counts.
  const { instead, bar } = useQueryState([counts], { compact: true });
  const menu = useMenu('tile');

  return (
    <>
      {bar}
      <Screen
        hero={
          !instead && (
            <Hero title="Run your club">
              <HeadCount {...counts.data} />
            </Hero>
          )
        }
        onRefresh={() => caches.refetch({ clubId: id })}
      >
        {instead}
        <NeedsYou />
        {Object.entries(GROUPS).map(([name, title]) => (
          <Section key={name} title={title}>
            <Tiles tiles={menu.filter(({ group }) => group === name)} />
          </Section>
        ))}
      </Screen>
    </>
  );
}
