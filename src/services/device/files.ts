import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { succeed } from '../../utils/attempt';
import { TOO_LARGE } from '../../utils/exchange/protocolFile';
import { MAX_FILE_BYTES } from '../../utils/limits';
import type { FileService } from '../appServices';

// The receiving app may read a file after the share sheet closes, so it has to stay.
const sharedCopies = (): Directory => new Directory(Paths.cache, 'shared');

/** In points. iOS ignores the sheet's own @page margin. */
const PRINT_MARGINS = { top: 28, bottom: 28, left: 34, right: 34 };

export const files: FileService = {
  async share({ name, text }) {
    const file = new File(sharedCopies(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
  },

  async pick() {
    // Any type, because messaging apps often save JSON as a generic file.
    const picked = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = picked.assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      return copy.size > MAX_FILE_BYTES ? TOO_LARGE : succeed(await copy.text());
    } finally {
      copy.delete();
    }
  },

  async print(html) {
    try {
      await printAsync({ html, margins: PRINT_MARGINS });
    } catch (error) {
      // iOS reports a dismissed print dialog as an error.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  eraseCopies() {
    const folder = sharedCopies();
    if (folder.exists) folder.delete();
  },
};
