import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn } from './project.js';

const COMPRESSIBLE = /\.(js|css|json|ttf|ico)$/;

/** Writes a Brotli and a gzip copy beside each file. The smallest takes seconds, which `quick` saves. */
export async function compressFolder(folder, { quick }) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 2 : constants.BROTLI_MAX_QUALITY };
  const level = quick ? constants.Z_BEST_SPEED : constants.Z_BEST_COMPRESSION;

  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level }));
  }
}
