import { readFileSync } from 'node:fs';
import { writeProtocolFiles } from '../../src/utils/exchange/protocolFile';
import { library, longSheet, protocolFromSheet, storageWith } from '../support/protocols';
import { adjust } from '../support/steps';
import { checkingUserOf, expect, test } from './support/test';

async function shared(user, button) {
  const [download] = await Promise.all([user.page.waitForEvent('download'), user.tap(button)]);
  return readFileSync(await download.path(), 'utf8');
}

test('protocols shared from one install give the same codes and doses on a fresh one', async ({
  user: author,
  browser,
}) => {
  const protocols = library(6);
  await author.open(storageWith(protocols));
  await author.tap('tab-protocols');
  const nurse = checkingUserOf(await browser.newPage());
  await nurse.open();
  await nurse.tap('tab-protocols');
  await nurse.chooseFile(`\ufeff${(await shared(author, 'protocols-share-all')).replaceAll('\n', '\r\n')}`);
  await nurse.sees('import-summary', '6 new');
  await expect(nurse.find('protocol-table').first()).toBeVisible();
  expect(await nurse.storage()).toEqual(storageWith());
  await nurse.tap('import-confirm');
  await expect(nurse.find('protocol-row')).toHaveText(await author.find('protocol-row').allTextContents());

  const answers = async (user, { id, labType }) => {
    await adjust(user, {
      protocol: id,
      weight: '83',
      rate: '1490',
      lab: { aPTT: '33', antiXa: '0.85', aPTTRatio: '2.8' }[labType],
    });
    return user.page.getByTestId(/^(adjust-(bolus|hold|rate)|check-code)$/).allTextContents();
  };
  for (const protocol of protocols) {
    const expected = await answers(author, protocol);
    expect(expected.length).toBeGreaterThan(1);
    expect(await answers(nurse, protocol)).toEqual(expected);
  }
});

test('an older file shows what changed, and replaces only by choice', async ({ user }) => {
  await user.open(storageWith(library(1)));
  for (const step of ['tab-protocols', 'protocol-row']) await user.tap(step);
  const file = await shared(user, 'editor-share');
  await user.type('editor-range-low', '70');
  await user.tap('editor-save');
  await user.chooseFile(file);
  await user.sees('screen', 'The file is older');
  await user.sees('import-changes', /bounds\s*On this device\s*46–69\s*In the file\s*46–67/);
  await user.tap('import-confirm');
  await expect(user.find('protocol-row')).toContainText(['70–95', '(imported)']);
  await user.chooseFile(file);
  for (const step of ['import-resolution-replace', 'import-confirm']) await user.tap(step);
  await expect(user.find('protocol-row')).toContainText(['68–95', '68–95']);
});

test('an oversized or altered file is refused, and nothing is stored', async ({ user }) => {
  const { text } = writeProtocolFiles(library(2))[0];
  await user.open();
  await user.tap('tab-protocols');
  await user.chooseFile(text.padEnd(1_000_001));
  await user.sees('screen-message', 'larger than 1 MB');
  await user.chooseFile(text.replace('1800', '1900'));
  await user.sees('screen-message', 'does not match its check code');
  expect(await user.storage()).toEqual(storageWith());
});

for (const protocol of [
  ...library(6),
  ...[10, 12, 20, 30].map((rows) => protocolFromSheet(longSheet(rows))),
]) {
  test(`the review sheet of ${protocol.name} is one page, with its name as text`, async ({
    user,
    page,
    context,
  }) => {
    await user.open(storageWith([{ ...protocol, name: '<b>x</b>' }]));
    for (const step of ['tab-protocols', 'protocol-row', 'editor-print']) await user.tap(step);
    const sheet = await context.newPage();
    await sheet.setContent(await page.locator('#review-sheet').getAttribute('srcdoc'));
    await expect(sheet.locator('h1')).toHaveText('<b>x</b>');
    await expect(sheet.locator('.signature')).toHaveCount(2);
    for (const format of ['A4', 'Letter'])
      expect((await sheet.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
