import { signUp, startClub } from '../support/people.js';

const SQUAD = `First name,Surname,E-mail,Role,Date of birth,Parent's name,Parent's e-mail,Shirt
Imogen,Clarke,imogen@example.org,Treasurer,,,,
Tomás,O'Rourke,tomas@example.org,Head coach,,,,
Elsie,Whitlock,,Player,23/04/2017,Hannah Whitlock,hannah@example.org,7
Arthur,Whitlock,,Player,02/09/2019,Hannah Whitlock,hannah@example.org,11
Marcus,Bell,marcus.example.org,Player,,,,4
Dan,,dan@hatstand.test,Player,,,,`;

const entry = (name, shows, steps) => ({
  name,
  route: 'ImportPeople',
  who: 'sam',
  at: ({ clubs }) => `/c/${clubs.football.id}/import`,
  steps,
  shows,
});

const pasting =
  (rows) =>
  async ({ press, type }) => {
    await press('Paste rows');
    await type('Rows', rows);
    await press('Check these rows');
  };

export default [
  entry('choose a file', 'Bring the list you already keep'),
  entry('rows refused', 'no E-mail column', pasting('Name,Phone\nJo Patel,01632 960123')),
  entry('preview', 'Send 3 invitations', pasting(SQUAD)),
  entry('date question', 'Which day is 03/04/2017?', pasting(SQUAD.replace('23/04', '03/04'))),
  {
    name: 'ways in from Home',
    async setUp({ server }) {
      const club = await startClub(await signUp(server));
      return { club, secretary: club.founder };
    },
    who: 'secretary',
    at: ({ club }) => `/c/${club.id}`,
    steps: ({ press }) => press('Bring people in'),
    shows: 'From the spreadsheet you already keep',
  },
];
