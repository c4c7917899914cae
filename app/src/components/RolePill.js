import { ROLE_NAMES } from '#rules/permissions.js';
import { Pill } from './Pill';
import { ROLE_LOOKS } from './roleLooks';

export const RolePill = ({ role }) => <Pill tone={ROLE_LOOKS[role].tone} label={ROLE_NAMES[role]} />;
