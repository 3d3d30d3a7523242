// What a user does, in terms of a driver, so that the browser and Jest share the steps.
const PICKERS = [
  'labType',
  'dosingMode',
  'weightRule',
  'initialBolusUnit',
  'initialInfusionUnit',
  'bolusUnit',
  'rateChangeUnit',
];
const TIER_ORDER = [
  'lower',
  'upper',
  'action',
  'bolusUnit',
  'bolus',
  'bolusCap',
  'rateChangeUnit',
  'rateChange',
  'holdMinutes',
  'recheckHours',
  'nextMorning',
  'note',
];

const kebab = (field) => field.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function enter(user, prefix, field, value) {
  const id = `${prefix}-${kebab(field)}`;
  if (field === 'action') return user.tap(`${id}-${value}`);
  if (value === true) return user.tap(id);
  return PICKERS.includes(field) ? user.pick(id, value) : user.type(id, value);
}

export async function typeTier(user, tier) {
  await user.tap('editor-add-tier');
  for (const field of TIER_ORDER.filter((name) => tier[name])) {
    if (field === 'note') await user.tap('tier-more');
    await enter(user, 'tier', field, tier[field]);
  }
}

export async function openBlankEditor(user) {
  for (const id of ['tab-protocols', 'protocols-new', 'new-blank']) await user.tap(id);
}

export async function typeSheet(user, { fields, tiers }) {
  await openBlankEditor(user);
  for (const fold of ['caps', 'source', 'arithmetic']) await user.tap(`editor-fold-${fold}`);
  for (const [field, value] of Object.entries(fields)) await enter(user, 'editor', field, value);
  for (const tier of tiers) await typeTier(user, tier);
}

export async function adjust(user, { protocol, weight, rate, lab }) {
  await user.tap('tab-adjust');
  if (protocol) await user.pick('adjust-protocol', protocol);
  if (weight) await user.type('adjust-weight', weight);
  if (rate) await user.type('adjust-current-rate', rate);
  await user.type('adjust-lab', lab);
  await user.done('adjust-lab');
}
