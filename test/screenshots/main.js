// `npm run screenshots -- sessions/ welcome/sign-in` shoots the entries of test/screens whose titles match.
import { fileURLToPath } from 'node:url';
import { ROOT, runNode } from '../../scripts/project.js';

const playwright = fileURLToPath(import.meta.resolve('@playwright/test/cli'));
const filter = process.argv.slice(2).join('|') || '.';

await runNode([playwright, 'test', '--project=screenshots', '--grep', filter], { cwd: ROOT }).catch(() => {
  process.exitCode = 1;
});
console.log('The pictures are in .tmp/screenshots');
