import { subDays } from 'date-fns/subDays';
import { deleteFailedBefore } from '../../repositories/outbox.js';

const KEPT_DAYS = 30;

export default (system) =>
  system.transaction((call) => deleteFailedBefore(call, subDays(call.now, KEPT_DAYS).toISOString()));
