import { Banner } from '../../components/Banner';
import { useWaitingScreen } from '../../navigation/useWaitingScreen';

const NOTICES = {
  JoinClub: {
    icon: 'account-plus-outline',
    title: "You're joining a club",
    message: "Register or sign in first. The club's code is kept for you.",
  },
  Invitation: {
    icon: 'email-open-outline',
    title: 'You have an invitation',
    message: 'Register or sign in with the e-mail address that it was sent to.',
  },
};

export const useLinkNotice = () => NOTICES[useWaitingScreen()];

/** Tells someone who came by a club's link that it has not been lost. */
export function WaitingLink() {
  const notice = useLinkNotice();
  return notice ? <Banner tone="gold" {...notice} /> : null;
}
