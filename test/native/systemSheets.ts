import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CachesDirectoryPath } from './fileSystem';

/** What the player does in the system's sheets, and the file that passes through them. */
export const sheets = { cancels: false, error: null, file: null };

function throwIfCancelled() {
  if (sheets.cancels)
    throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
}

export const Share = {
  async open({ url, failOnCancel = true }) {
    if (sheets.cancels && failOnCancel) throw new Error('User did not share');
    if (!sheets.cancels) sheets.file = fs.readFileSync(fileURLToPath(url));
    return { success: !sheets.cancels };
  },
};

export const picker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,

  async pick() {
    throwIfCancelled();
    return [{ uri: 'content://com.android.providers.downloads.documents/document/msf%3A42' }];
  },

  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    if (sheets.error) return [{ status: 'error', sourceUri: uri, copyError: sheets.error }];
    const path = `${CachesDirectoryPath}/${fileName}`;
    fs.writeFileSync(path, sheets.file);
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }];
  },

  async saveDocuments({ sourceUris: [url], fileName }) {
    throwIfCancelled();
    sheets.file = fs.readFileSync(fileURLToPath(url));
    return [{ uri: 'content://saved', name: fileName, error: sheets.error }];
  },
};
