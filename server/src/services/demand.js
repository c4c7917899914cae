import { may } from '#rules/permissions.js';
import { forbidden } from '../refusals.js';

/** For the part of a call that needs more than its route's action, such as changing a session's price. */
export function demand(call, action, subject) {
  if (!may(call, action, subject)) throw forbidden();
}
