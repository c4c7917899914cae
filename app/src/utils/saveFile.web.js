// Safari reads the address only after it has asked whether to download.
const KEPT_MS = 60_000;

export async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

export const removeSharedCopies = async () => {};
