import { loadFolder } from '../../loadFolder.js';

let loading;

/** Every notice in notices/, by its kind. Not loaded at import, since one may import a service that notifies. */
export function loadNotices() {
  return (loading ??= loadFolder('notices').then((files) => Object.assign({}, ...Object.values(files))));
}

export async function noticeOf(kind) {
  const notice = (await loadNotices())[kind];
  if (!notice) throw new Error(`No file in notices/ has the kind ${kind}`);
  return notice;
}
