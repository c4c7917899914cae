import { restoreBackup } from '../backup/restore.js';

export default {
  name: 'restore',
  summary: 'fill an empty database, of either kind, from a backup',
  arguments: { '<file>': 'a file that "hatstand backup" saved' },

  async run({ settings, log }, file) {
    const { madeAt, rows } = await restoreBackup(file, { ...settings, log });
    return `Restored the backup made at ${madeAt} (rows: ${rows}).`;
  },
};
