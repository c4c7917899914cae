import { saveBackup } from '../backup/save.js';
import { dumpDatabase } from '../db/copy/dump.js';

export default {
  name: 'backup',
  summary: 'save the whole database to a file, even while the server runs',
  arguments: { '<file>': 'where to save the backup' },

  // The first step of an upgrade, so it must work before the migrations have run.
  anySchema: true,

  job: ({ database, emit }) => dumpDatabase(database, emit),

  async run({ runJob }, file) {
    const { rows } = await saveBackup(file, new Date(), (emit) => runJob({}, emit));
    return `Saved a backup to ${file} (rows: ${rows}).`;
  },
};
