import { Banner } from '../../components/Banner';
import { useConnection } from '../../context/AccountContext';
import { isDisputedBy } from '../../services/registers';
import { RefusedBanner } from './unsent';
import { disputeWords, NOT_STORED } from './words';

export function RegisterNotices({ register, local }) {
  const { userId } = useConnection();
  const disputed = register.people.filter((line) => isDisputedBy(userId, line));
  return (
    <>
      {local.all.some(({ unstored }) => unstored) && <Banner tone="bad" {...NOT_STORED} />}
      {register.status === 'cancelled' && (
        <Banner
          tone="waiting"
          title="This session is cancelled"
          message="The club takes no more marks for it."
        />
      )}
      <RefusedBanner sessionId={register.id} />
      {disputed.length > 0 && (
        <Banner
          tone="waiting"
          title="Check who is here"
          message={disputed.map((line) => disputeWords(line, userId)).join('\n')}
        />
      )}
    </>
  );
}
