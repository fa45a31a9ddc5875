import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileNameOf, fileUrlOf, pathOf } from '../../helpers/paths';
import type { Documents } from '../../types/services';
import { deviceFiles } from './files';

const ZIP_TYPE = 'application/zip';

async function unlessCancelled<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function pickFile(): Promise<string | null> {
  // Any type: mail and cloud apps label zips in too many ways to filter on.
  const picked = await unlessCancelled(pick());
  if (!picked) return null;

  // Android hands over a content:// address, which the zip library cannot open.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked[0].uri, fileName: 'backup.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  // `scratchFolder` is emptied at launch, so a process kill cannot leak the copy.
  const path = `${deviceFiles.scratchFolder}/picked.zip`;
  await deviceFiles.makeFolder(deviceFiles.scratchFolder);
  await deviceFiles.remove(path);
  await deviceFiles.move(pathOf(copy.localUri), path);
  return path;
}

async function share(zipPath: string): Promise<void> {
  await Share.open({ url: fileUrlOf(zipPath), type: ZIP_TYPE, failOnCancel: false });
}

async function save(zipPath: string): Promise<boolean> {
  const saved = await unlessCancelled(
    saveDocuments({
      sourceUris: [fileUrlOf(zipPath)],
      fileName: fileNameOf(zipPath),
      mimeType: ZIP_TYPE,
    }),
  );
  if (saved?.[0].error) throw new Error(saved[0].error);
  return saved !== null;
}

export const deviceDocuments: Documents = {
  pick: pickFile,
  share,
  save: Platform.OS === 'android' ? save : undefined,
};
