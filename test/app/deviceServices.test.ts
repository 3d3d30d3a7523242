import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ExpoHaptics from 'expo-haptics';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../src/services/device/files';
import { haptics } from '../../src/services/device/haptics';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(),
  performAndroidHapticsAsync: jest.fn().mockRejectedValue(new Error('unsupported')),
}));

function pickedFile(text) {
  const copy = new File(Paths.cache, 'picked.json');
  copy.create({ overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

test('haptics use the call that needs no permission on Android, and a refusal is harmless', () => {
  haptics.resultReady();
  haptics.deleted();
  expect(ExpoHaptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});

test('sharing hands a cached file to the share sheet, and erasing removes it', async () => {
  await files.share({ name: 'ward.json', text: '{}' });
  const [uri, options] = shareAsync.mock.calls[0];
  expect([await new File(uri).text(), options.mimeType, options.UTI]).toEqual([
    '{}',
    'application/json',
    'public.json',
  ]);
  files.eraseCopies();
  expect(new File(uri).exists).toBe(false);
});

test('a picked file is read, and its copy deleted', async () => {
  const copy = pickedFile('{"a":1}');
  expect(await files.pick()).toEqual({ ok: true, value: '{"a":1}' });
  expect(copy.exists).toBe(false);
});

test('an oversized file is refused, and backing out is no error', async () => {
  pickedFile(' '.repeat(1_000_001));
  expect((await files.pick()).message).toContain('larger than 1 MB');
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('a dismissed print dialog is no error, and any other failure is', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('no printer service'));
  await files.print('<p>sheet</p>');
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>sheet</p>' }));
  await expect(files.print('')).rejects.toThrow('no printer service');
});
