import { fileNameOf } from '../../src/helpers/paths';
import type { Documents } from '../../src/types/services';
import { readFile, SCRATCH_FOLDER, type Disk } from './files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });
}

export function createBrowserDocuments(disk: Disk): Documents {
  return {
    async pick() {
      const file = await chooseFile();
      if (!file) return null;
      const path = `${SCRATCH_FOLDER}/picked.zip`;
      await disk.write(path, new Uint8Array(await file.arrayBuffer()));
      return path;
    },

    async share(zipPath) {
      const blob = new Blob([await readFile(disk, zipPath)], { type: 'application/zip' });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileNameOf(zipPath);
      link.click();
    },
  };
}
