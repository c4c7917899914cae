import { subHours } from 'date-fns/subHours';
import { deleteKeysBefore } from '../../repositories/idempotencyKeys.js';

const KEPT_HOURS = 24;

export default (system) =>
  system.transaction((call) => deleteKeysBefore(call, subHours(call.now, KEPT_HOURS).toISOString()));
