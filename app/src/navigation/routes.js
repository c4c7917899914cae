import agenda from '../screens/agenda/routes';
import chat from '../screens/chat/routes';
import clubs from '../screens/clubs/routes';
import family from '../screens/family/routes';
import home from '../screens/home/routes';
import importing from '../screens/import/routes';
import manage from '../screens/manage/routes';
import money from '../screens/money/routes';
import notifications from '../screens/notifications/routes';
import picker from '../screens/picker/routes';
import profile from '../screens/profile/routes';
import register from '../screens/register/routes';
import sessions from '../screens/sessions/routes';
import welcome from '../screens/welcome/routes';

/**
 * Every screen. Tabs, tiles and rows appear in this order. A route has:
 *
 * name       for navigation.navigate(name, params). Params go into the address, so they are strings.
 * place      welcome, unverified, account, tab, or club (stacked above the tabs). The first welcome route
 *            and the first unverified one are where those people start.
 * path       'sessions/:sessionId'. A tab's or club screen's follows /c/:clubId/, and Home's is ''. Any other
 *            is whole, and starts with account/, join/ or invite/. Welcome's is ''.
 * title      for the header and the browser. navigation.setOptions({ title, headerRight }) changes the header.
 * component  the screen.
 * needs      an action in the club's `can`. Without it the screen says "You don't have access".
 * options    more options for its stack. Welcome and unverified screens have no header.
 * icon       for its tab, tile or row.
 * tile, row  { group, says, label (the title if left out) }, to list a club screen on Manage or an account
 *            screen on Profile, in one of the groups that those screens name. See useMenu.
 * badge      for a tab: (club) => a count.
 * warm       for a tab: the reads it opens with, [{ path, params, list }], which the picker fetches ahead.
 */
export const ROUTES = [
  welcome,
  picker,
  home,
  sessions,
  chat,
  clubs,
  money,
  register,
  manage,
  importing,
  family,
  agenda,
  notifications,
  profile,
].flat();
