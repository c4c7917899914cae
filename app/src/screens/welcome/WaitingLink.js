import { Banner } from '../../components/Banner';
import { useWaitingScreen } from '../../navigation/useWaitingScreen';

const NOTICES = {
  JoinClub: {
    icon: 'account-plus-outline',
    title: "You're joining a club",
    message: "You need an account first. The club's code is kept for you.",
  },
  Invitation: {
    icon: 'email-open-outline',
    title: 'You have an invitation',
    message: 'Use the e-mail address that it was sent to.',
  },
};

/** Tells someone who came by a club's link that it has not been lost. */
export function WaitingLink() {
  const notice = NOTICES[useWaitingScreen()];
  return notice ? <Banner tone="gold" {...notice} /> : null;
}
