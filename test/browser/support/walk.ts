// Visits every screen, state and dialog from a fresh install, calling `at` with the name of each.
// The privacy, offline and accessibility tests and the screenshots all take this walk.
import { writeProtocolFiles } from '../../../src/utils/exchange/protocolFile';
import { HOSPITAL_SHEETS, tabbed } from '../../fixtures/hospitalSheets';
import { library, uuid } from '../../support/protocols';
import { adjust, openBlankEditor, typeTier } from '../../support/steps';

async function calculator(user, at) {
  await at('calculate-empty', 'protocol-brief');
  await user.type('calculate-weight', '80');
  await at('calculate-dose', 'calculate-result');
  await user.type('calculate-weight', '8..0');
  await at('calculate-refused', 'calculate-weight-error');
  await user.pick('calculate-protocol', 'xa-ua-nstemi');
  await user.type('calculate-weight', '120');
  await user.tap('calculate-options');
  await user.tap('calculate-basis-lean');
  await user.type('calculate-height', '180');
  await user.tap('calculate-sex-male');
  await user.tap('calculate-show-working');
  await at('calculate-lean-working', 'calculate-result');
  await user.pick('calculate-protocol', 'start-acs');

  await user.tap('tab-adjust');
  await at('adjust-start-only', 'no-dose');
  await user.tap('new-patient');
  await at('adjust-empty', 'no-dose');
  await adjust(user, { weight: '80', rate: '1440', lab: '40' });
  await at('adjust-low', 'adjust-bolus');
  await adjust(user, { lab: '95' });
  await at('adjust-hold', 'adjust-hold');
  await adjust(user, { rate: '18', lab: '40' });
  await at('adjust-confirm', 'adjust-confirm');
  await adjust(user, { protocol: 'aptt-flat', rate: '1440', lab: '40' });
  await at('adjust-question', 'adjust-recent-yes');
  await adjust(user, { protocol: 'xa-ua-nstemi', rate: '1000', lab: '0.45' });
  await at('adjust-in-range', 'adjust-rate');
  await adjust(user, { protocol: 'xa-high-bleed', lab: '0.8' });
  await at('adjust-stop', 'adjust-stop');
  await user.setInFront(false);
  await at('background-cover', 'privacy-cover');
  await user.setInFront(true);
}

async function references(user, at) {
  await user.tap('tab-references');
  await at('references', 'reference-start-acs');
  await user.tap('reference-aptt-flat');
  await at('reference', 'protocol-table');
}

async function editor(user, at) {
  await user.tap('tab-protocols');
  await at('protocols-empty', 'protocols-import');
  await openBlankEditor(user);
  await at('editor-blank', 'editor-name');
  await typeTier(user, { lower: '0', upper: '50' });
  await typeTier(user, { lower: '45', upper: '70' });
  await typeTier(user, { lower: '80', upper: '95', action: 'decrease', rateChange: '2', recheckHours: '6' });
  await user.tap('editor-save');
  await at('editor-errors', 'editor-name-error');
  await user.tap('editor-paste');
  await user.type('paste-text', `Heparin sheet\n${tabbed(HOSPITAL_SHEETS.durham.table).replace('↑ 2', '2')}`);
  await at('editor-paste', 'paste-review');
  await user.tap('paste-use');
  await user.find('tier-summary').nth(1).click();
  await at('editor-tier-flagged', 'tier-keep-as-note');
  await user.tap('tier-remove');
  await at('editor-remove-tier', 'dialog-confirm');
  await user.tap('dialog-cancel');
  await user.tap('back');
  await at('editor-discard', 'dialog-confirm');
  await user.tap('dialog-confirm');

  await user.tap('protocols-new');
  await at('protocol-new', 'new-blank');
  await user.tap('new-copy-aptt-flat');
  await user.pick('editor-dosing-mode', 'weight');
  await at('editor-change-mode', 'dialog-confirm');
  await user.tap('dialog-cancel');
  await user.type('editor-name', 'Cardiothoracic intensive care, reagent lot of January 2027');
  for (const id of [
    'editor-fold-caps',
    'editor-fold-source',
    'editor-fold-arithmetic',
    'tier-summary',
    'editor-try',
  ])
    await user.tap(id);
  await user.type('tier-lower', '30');
  await at('editor-unfolded', 'trial-result');
  await user.tap('editor-save');
  await user.tap('protocol-row');
  await at('editor-saved', 'editor-share');
  await Promise.all([user.page.waitForEvent('download'), user.tap('editor-share')]);
  await user.tap('editor-print');
  await user.tap('back');
  await adjust(user, { protocol: { index: 6 }, rate: '1000', lab: '25' });
  await at('adjust-no-tier', 'table-source');
}

async function exchange(user, at) {
  const protocols = library(3);
  await user.tap('tab-protocols');
  await user.chooseFile('{"format": "tierline-protocols", "for');
  await at('import-refused', 'screen-message');
  await user.chooseFile(writeProtocolFiles(protocols)[0].text);
  await at('import-new', 'protocol-table');
  await user.tap('import-confirm');
  await at('protocols', 'protocols-share-all');
  const older = { ...protocols[0], initialMaxInfusion: 1800, updatedAt: '2026-06-01T09:00:00.000Z' };
  await user.chooseFile(writeProtocolFiles([older])[0].text);
  await at('import-changed', 'import-changes');
  await user.tap('back');
  await user.tap('protocol-delete');
  await at('protocol-delete', 'dialog-confirm');
  await user.tap('dialog-cancel');
  await adjust(user, { protocol: protocols[0].id, weight: '83', rate: '1500', lab: '120' });
  await at('adjust-custom', 'adjust-result');
}

async function options(user, at) {
  await user.tap('tab-options');
  await at('options', 'options-rounding');
  for (const dialog of ['options-ad-privacy', 'options-erase']) {
    await user.tap(dialog);
    await at(dialog, 'dialog-cancel');
    await user.tap('dialog-cancel');
  }
  await user.tap('options-units-British');
  await user.pick('options-concentration', '100');
  await user.tap('options-privacy');
  await at('privacy', 'back');
  await user.tap('tab-calculate');
  await user.pick('calculate-protocol', 'aptt-weight');
  await user.type('calculate-weight', '350');
  await at('calculate-heavy-in-pounds', 'calculate-result');
}

/** Breaks, for one render, a built-in that the calculator needs. */
export async function crash(user) {
  await user.tap('tab-calculate');
  await user.page.evaluate('window.kept = String.prototype.trimEnd; String.prototype.trimEnd = null');
  await user.type('calculate-weight', '81');
  await user.find('error-restart').waitFor();
  await user.page.evaluate('void (String.prototype.trimEnd = window.kept)');
}

export async function walk(user, visit) {
  const at = async (name, landmark) => {
    await user.find(landmark).first().waitFor();
    await visit(name);
  };
  await at('disclaimer', 'disclaimer-accept');
  await user.tap('disclaimer-accept');
  await user.tap('disclaimer-continue');
  for (const part of [calculator, references, editor, exchange, options]) await part(user, at);
  await crash(user);
  await at('error', 'error-restart');
}

/** The one state that needs a restart, so it stands apart from the walk. */
export async function visitDamagedRecord(user, visit) {
  await user.page.evaluate(
    (key) => localStorage.setItem(key, '{"formatVersion":1,"protocol":{"name":"Ward 4"}}'),
    `tierline:protocol:${uuid(99)}`,
  );
  await user.page.reload();
  await user.tap('tab-protocols');
  await user.find('unreadable-record').waitFor();
  await visit('protocols-damaged');
}
