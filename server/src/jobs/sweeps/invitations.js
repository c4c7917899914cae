import { earlier } from '../../moments.js';
import { deleteInvitationsExpiredBefore } from '../../repositories/acrossClubs/joining.js';

// Until then the club log can still say who was invited. After it, the address is forgotten.
const KEPT_AFTER_EXPIRY = { days: 60 };

export default (system) =>
  system.transaction((call) => deleteInvitationsExpiredBefore(call, earlier(call.now, KEPT_AFTER_EXPIRY)));
