import { createRequire } from 'node:module';

/** The first parts of the addresses that belong to the app, on the web and as links that open it on a phone. */
export const PAGE_ROOTS = createRequire(import.meta.url)('./pageRoots.json');

export const PAGE_PATH = new RegExp(`^/(?:(?:${PAGE_ROOTS.join('|')})(?:/.*)?)?(?:\\?.*)?$`);

/** The build names each script, font and picture after a hash of what it holds. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
