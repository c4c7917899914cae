import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stat, Stats } from '../../components/Stat';
import { Tiles } from '../../components/Tiles';
import { useMenu } from '../../navigation/useMenu';
import { useMemberCounts } from '../../services/members';

/** The heading for each `group` that a route's tile can name. A tile that names none goes under the last. */
const GROUPS = {
  sessions: "What's on",
  people: 'People',
  money: 'Money',
  chat: 'Messages',
  club: 'The club',
};

export function Manage() {
  const counts = useMemberCounts();
  const menu = useMenu('tile');
  const sections = Object.entries(GROUPS)
    .map(([name, title]) => ({ title, tiles: menu.filter(({ group = 'club' }) => group === name) }))
    .filter(({ tiles }) => tiles.length > 0);

  return (
    <Screen onRefresh={counts.refetch}>
      <Loaded compact query={counts}>
        {({ adults, dependants, invited }) => (
          <Stats>
            <Stat label="Adults" value={adults} />
            <Stat label="Children" value={dependants} />
            <Stat label="Invited" value={invited} />
          </Stats>
        )}
      </Loaded>
      {sections.map(({ title, tiles }) => (
        <Section key={title} title={title}>
          <Tiles tiles={tiles} />
        </Section>
      ))}
    </Screen>
  );
}
