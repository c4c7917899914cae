import { Notices } from '../../components/Notices';
import { Section } from '../../components/Section';
import { useReports } from '../../services/moderation';
import { counted } from '../../utils/words';
import { useOutstanding } from '../money/useOutstanding';

function useOpenReports() {
  const { data: reports = [], hasNextPage } = useReports({});
  if (reports.length === 0) return [];
  return [
    {
      id: 'reports',
      icon: 'flag-outline',
      title: `${hasNextPage ? 'Over ' : ''}${counted(reports.length, 'report')} to read`,
      subtitle: 'About messages in Chat',
      opens: ['Reports'],
    },
  ];
}

export function NeedsYou() {
  const notices = [...useOpenReports(), ...useOutstanding('toRefund'), ...useOutstanding('unpaid')];
  if (notices.length === 0) return null;
  return (
    <Section title="Needs you">
      <Notices notices={notices} />
    </Section>
  );
}
