import { createContext, useContext } from 'react';

export const ClubContext = createContext(null);
export const MyClubsContext = createContext(null);

/** The club this screen belongs to, as its row of GET /clubs, with `can`. Null outside a club. */
export const useClub = () => useContext(ClubContext);

/** `{ clubs, invitations, query }`: the rows of GET /clubs that I am active in, and invited to. */
export const useClubs = () => useContext(MyClubsContext);
