import { appoint } from '../services/appointing.js';
import { createSystem } from '../system.js';

export default {
  name: 'appoint',
  summary: 'put a person on the committee of a club that has lost its own',
  arguments: { '<club>': "the club's name or id", '<email>': 'the address of a verified account' },

  job: (parts, input) => createSystem(parts).transaction((call) => appoint(call, input)),

  run: ({ runJob }, club, email) => runJob({ club, email }),
};
