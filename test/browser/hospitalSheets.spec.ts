import { HOSPITAL_SHEETS, tabbed } from '../fixtures/hospitalSheets';
import { saveProtocol } from '../support/acceptanceChecks';
import { adjust, typeSheet } from '../support/steps';
import { test } from './support/test';

async function enterAndReload(user, sheet) {
  await user.open();
  await typeSheet(user, sheet);
  const id = await saveProtocol(user);
  await user.page.reload();
  await user.pick('calculate-protocol', id);
}

const PRINTED_ANSWERS = {
  async durham(user) {
    await user.type('calculate-weight', '130');
    await user.sees('calculate-bolus', '10,000 units cap applied');
    await user.sees('calculate-rate', '2,000 units/h cap applied');
    await user.sees('calculate-result', '20 mL/h at 100 units/mL');
    await adjust(user, { rate: '2000', lab: '108' });
    await user.sees('adjust-result', 'Call the prescriber');
  },
  async michigan(user) {
    await adjust(user, { weight: '83', rate: '1,490', lab: '0.85' });
    await user.sees('adjust-hold', '30 min');
    await user.sees('adjust-rate', '1,370 units/h');
  },
  async nsccm(user) {
    await adjust(user, { weight: '75', rate: '1350', lab: '59' });
    await user.sees('adjust-bolus', '2,000 units');
    await user.sees('adjust-rate', '1,500 units/h');
    await adjust(user, { lab: '80' });
    await user.sees('adjust-recheck', 'Next morning');
  },
  async flowsheet(user) {
    await user.type('calculate-weight', '80');
    await user.sees('calculate-bolus', '6,000 units');
    await user.sees('calculate-rate', '1,450 units/h');
  },
  async ject(user) {
    await adjust(user, { weight: '80', rate: '1200', lab: '40' });
    await user.sees('adjust-result', 'Bolus as ordered.');
    await adjust(user, { lab: '200' });
    await user.sees('adjust-hold', '120 min');
    await user.pick('adjust-lab-sign', '>');
    await user.sees('adjust-stop', 'Stop the infusion and call');
    await user.lacks('adjust-rate');
  },
  async handbook(user) {
    await user.tap('tab-adjust');
    await user.pick('adjust-current-rate-unit', 'mL/h');
    await adjust(user, { rate: '2.8', lab: '2.8' });
    await user.sees('adjust-rate', '1,350 units/h');
    await user.sees('adjust-result', '2.7 mL/h at 500 units/mL');
  },
};

for (const [name, sheet] of Object.entries(HOSPITAL_SHEETS)) {
  test(`${sheet.fields.name}, typed in, gives its printed answers`, async ({ user }) => {
    await enterAndReload(user, sheet);
    await PRINTED_ANSWERS[name](user);
  });
}

const durhamWith = (fields) => ({
  ...HOSPITAL_SHEETS.durham,
  fields: { ...HOSPITAL_SHEETS.durham.fields, ...fields },
});

test('a sheet’s weight cap', async ({ user }) => {
  await enterAndReload(user, durhamWith({ weightRule: 'cap', weightCapKg: '100' }));
  await user.type('calculate-weight', '130');
  await user.sees('calculate-bolus', '8,000 units');
});

test('a sheet’s adjusted weight', async ({ user }) => {
  await enterAndReload(
    user,
    durhamWith({ weightRule: 'adjusted', adjustmentFactor: '0,4', adjustmentThreshold: '130' }),
  );
  await user.type('calculate-weight', '160');
  await user.type('calculate-height', '160');
  await user.tap('calculate-sex-female');
  await user.sees('calculate-result', 'Dosing weight 95.4 kg');
});

test('a pasted table is reviewed first, and an unread cell blocks Save', async ({ user }) => {
  const { fields, table } = HOSPITAL_SHEETS.michigan;
  await user.open();
  await typeSheet(user, { fields, tiers: [] });
  await user.tap('editor-paste');
  await user.type('paste-text', tabbed(table).replace('-1.5', '1.5'));
  await user.sees('paste-review', 'Pasted as “1.5”');
  await user.lacks('tier-card');
  await user.tap('editor-save');
  await user.sees('editor-tiers-error', 'The pasted table is not in use yet');
  await user.tap('paste-use');
  await user.tap('editor-save');
  await user.sees('screen-message', 'Not saved: 1 error');
  await user.tap('tier-action-decrease');
  await user.sees('screen', 'The sheet says “1.5”');
  await user.type('tier-rate-change', '1.5');
  const id = await saveProtocol(user);
  await user.tap('tab-calculate');
  await user.pick('calculate-protocol', id);
  await PRINTED_ANSWERS.michigan(user);
});
