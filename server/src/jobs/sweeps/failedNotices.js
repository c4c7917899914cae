import { earlier } from '../../moments.js';
import { deleteFailedBefore } from '../../repositories/outbox.js';

const KEPT_FOR = { days: 30 };

export default (system) =>
  system.transaction((call) => deleteFailedBefore(call, earlier(call.now, KEPT_FOR)));
