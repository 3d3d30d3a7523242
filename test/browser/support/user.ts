import { storageWith } from '../../support/protocols';

/** Drives the web build by test id. Screens under the top one stay in the DOM, hidden. */
export function userOf(page) {
  const find = (id) => page.getByTestId(id).filter({ visible: true });
  return {
    page,
    find,
    tap: (id) => find(id).first().click(),
    type: (id, text) => find(id).fill(text),
    done: (id) => find(id).press('Enter'),
    pick: (id, value) => find(id).selectOption(value),
    storage: () => page.evaluate(() => ({ ...localStorage })),

    /** Opens the app on the given storage, which a reload then keeps. */
    async open(storage = storageWith(), address = '/') {
      await page.goto(new URL('/metadata.json', address.startsWith('http') ? address : APP_URL).href);
      await page.evaluate((entries) => Object.assign(localStorage, entries) && null, storage);
      await page.goto(address);
      await find('screen').waitFor();
    },

    async chooseFile(content) {
      const chooser = page.waitForEvent('filechooser');
      await find('protocols-import').click();
      await (
        await chooser
      ).setFiles({ name: 'protocol.json', mimeType: 'application/json', buffer: Buffer.from(content) });
    },

    setInFront: (inFront) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        inFront ? 'visible' : 'hidden',
      ),
  };
}

export const APP_URL = 'http://127.0.0.1:4571';
export const STAND_INS_URL = 'http://127.0.0.1:4572';
