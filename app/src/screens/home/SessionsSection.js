import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';

/** A few rows on Home, with a way to the rest: Sessions, under these `filters`. */
export function SessionsSection({ title, filters, children }) {
  const navigation = useNavigation();
  const seeAll = {
    label: 'See all',
    spokenLabel: `See all: ${title}`,
    onPress: () => navigation.navigate('Sessions', filters),
  };
  return (
    <Section title={title} action={filters && seeAll}>
      <Card rows>{children}</Card>
    </Section>
  );
}
