import { useConnection } from '../context/AccountContext';
import { saveFile } from '../utils/saveFile';

// As bytes, a file keeps the byte order mark that a spreadsheet needs. A refusal is still JSON.
const AS_BYTES = {
  responseType: 'arraybuffer',
  transformResponse(bytes, headers, status) {
    const isRefusal = status >= 400 && headers.hasContentType('application/json');
    return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
  },
};

/** Gives `download({ name, type, path, params, clubId })`: a browser saves the file, and a phone shares it. */
export function useDownload() {
  const { request } = useConnection();
  return async ({ name, type, ...call }) =>
    saveFile({ name, type, bytes: await request({ ...call, ...AS_BYTES }) });
}
