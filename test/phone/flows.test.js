// Loading the app and starting its server take seconds, so the files in flows/ share one of each.
// Only a test that swaps a module with jest.mock needs a file of its own.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

const FOLDER = join(__dirname, 'flows');

for (const file of readdirSync(FOLDER).sort()) {
  describe(`${basename(file, '.js')}:`, () => void require(join(FOLDER, file)));
}
