import {
  accountDeletion,
  emailChange,
  mailedCode,
  nameChange,
  passwordChange,
} from '#rules/schemas/accounts.js';
import { pageOf, pageQuery } from '#rules/schemas/common.js';
import { withNetwork } from '../http/network.js';
import { clearRefreshCookie } from '../http/refreshCookie.js';
import { finishMove, startMove } from '../services/accounts/addresses.js';
import { replaceOwnPassword } from '../services/accounts/passwords.js';
import { closeAccount, describeUser, personalDataFile, rename } from '../services/accounts/profile.js';
import { pageOfSignIns } from '../repositories/signIns.js';
import { signOutDevice } from '../services/accounts/signIns.js';
import { signIn, user } from './replies/accounts.js';

export default [
  {
    route: 'GET /me',
    summary: 'Read who is signed in',
    scope: 'unverified',
    reply: user,
    handle: describeUser,
  },
  {
    route: 'PATCH /me',
    summary: 'Change my name',
    scope: 'account',
    body: nameChange,
    reply: user,
    handle: (call, { body }) => rename(call, body),
  },
  {
    route: 'DELETE /me',
    summary: 'Leave every club, and delete my account and dependants',
    scope: 'unverified',
    steps: true,
    body: accountDeletion,
    reply: null,
    async handle(steps, { body }, channel) {
      await closeAccount(steps, body);
      clearRefreshCookie(steps, channel);
    },
  },
  {
    route: 'POST /me/password',
    summary: 'Change my password, and end my other sign-ins',
    scope: 'account',
    steps: true,
    body: passwordChange,
    reply: null,
    handle: (steps, { body }) => replaceOwnPassword(steps, body),
  },
  {
    route: 'POST /me/email',
    summary: 'Mail a code to the address that I want to move to',
    scope: 'account',
    steps: true,
    body: emailChange,
    reply: null,
    handle: withNetwork(startMove),
  },
  {
    route: 'POST /me/email/verify',
    summary: 'Move to the new address with its mailed code',
    scope: 'account',
    steps: true,
    body: mailedCode,
    reply: user,
    handle: withNetwork(finishMove),
  },
  {
    route: 'GET /me/sign-ins',
    summary: 'List my signed-in devices, newest first',
    scope: 'account',
    query: pageQuery,
    reply: pageOf(signIn),
    handle: (call, { query }) => pageOfSignIns(call, query),
  },
  {
    route: 'DELETE /me/sign-ins/:id',
    summary: 'Sign one of my devices out',
    scope: 'account',
    reply: null,
    handle: (call, { params }) => signOutDevice(call, params.id),
  },
  {
    route: 'GET /me/data',
    summary: 'Download what is held about me and my dependants',
    scope: 'account',
    produces: 'application/json',
    reply: null,
    handle: personalDataFile,
  },
];
