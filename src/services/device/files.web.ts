// In a browser Expo cannot share a local file, and its print call prints the app itself.
import { getDocumentAsync } from 'expo-document-picker';
import { succeed } from '../../utils/attempt';
import { TOO_LARGE } from '../../utils/exchange/protocolFile';
import { MAX_FILE_BYTES } from '../../utils/limits';
import type { FileService } from '../appServices';

const PRINT_FRAME_ID = 'review-sheet';
const DOWNLOAD_LINK_LIFE_MS = 60_000;

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

export const files: FileService = {
  async share({ name, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_LIFE_MS);
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return file.size > MAX_FILE_BYTES ? TOO_LARGE : succeed(await file.text());
  },

  async print(html) {
    removePrintFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: 'Review sheet',
      srcdoc: html,
    });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },

  eraseCopies: removePrintFrame,
};
