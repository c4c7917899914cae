import { clubChanges, newClub } from '#rules/schemas/clubs.js';
import { pageOf, pageQuery } from '#rules/schemas/common.js';
import { changeClub, describeClub, listMyClubs, renewJoinCode, startClub } from '../services/clubs.js';
import { leaveClub } from '../services/leaving.js';
import { club, pickerRow } from './replies/clubs.js';

export default [
  {
    route: 'GET /clubs',
    summary: 'List the clubs that I am in or am invited to',
    scope: 'account',
    query: pageQuery,
    reply: pageOf(pickerRow),
    handle: (call, { query }) => listMyClubs(call, query),
  },
  {
    route: 'POST /clubs',
    summary: 'Start a club, and become its committee',
    scope: 'account',
    body: newClub,
    reply: club,
    status: 201,
    handle: (call, { body }) => startClub(call, body),
  },
  {
    route: 'GET /club',
    summary: 'Read the club, and what I may do in it',
    scope: 'club',
    action: 'club.view',
    reply: club,
    handle: describeClub,
  },
  {
    route: 'PATCH /club',
    summary: "Change the club's settings, or turn joining by code on or off",
    scope: 'club',
    action: 'club.manage',
    body: clubChanges,
    reply: club,
    handle: (call, { body }) => changeClub(call, body),
  },
  {
    route: 'POST /club/join-code',
    summary: 'Renew the join code, which ends the old one',
    scope: 'club',
    action: 'club.manage',
    reply: club,
    handle: renewJoinCode,
  },
  {
    route: 'POST /club/leave',
    summary: 'Leave the club, with my dependants',
    scope: 'club',
    action: 'club.leave',
    reply: null,
    handle: leaveClub,
  },
];
