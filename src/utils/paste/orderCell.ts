// Reads a cell such as "Hold 1 hour, then ↓ 3 units/kg/hr" clause by clause. One stray word and the whole cell is unread.
import { decimal } from '../decimal';
import type { TierDraft } from '../draft/draft';
import {
  BOLUS_UNIT,
  bolusUnitOf,
  figureOf,
  HOURS,
  LAB_NAME,
  MINUTES,
  normalize,
  NUMBER,
  RATE_UNIT,
  rateUnitOf,
} from './cellText';
import { timeUnitIn, type Column, type ColumnKind } from './columns';

export type PastedOrders = Partial<TierDraft>;

/** Why a cell was not read: its figure has no unit, or it was not understood at all. */
export type Unread = 'bolusUnit' | 'rateUnit' | 'words';

type Reader = (groups: (string | undefined)[], column: Column) => PastedOrders | Unread;

/** A bare figure up to this could be hours or minutes. */
const LONGEST_HOLD_HOURS = 4;

const isZero = (figure: string | null): boolean => figure !== null && Number(figure) === 0;

const readCap: Reader = ([amount]) => {
  const bolusCap = figureOf(amount, 'units');
  return bolusCap === null ? 'words' : { bolusCap };
};

const readBolus: Reader = ([amount, unitWords, cap], column) => {
  if (isZero(figureOf(amount))) return { bolus: '' };
  const bolusUnit = unitWords ? bolusUnitOf(unitWords) : column.bolusUnit;
  if (bolusUnit === null) return 'bolusUnit';
  const bolus = figureOf(amount, bolusUnit);
  const capped = cap === undefined ? {} : readCap([cap], column);
  return bolus === null || typeof capped === 'string' ? 'words' : { bolus, bolusUnit, ...capped };
};

const readChange: Reader = ([direction = '', amount, unitWords], column) => {
  if (isZero(figureOf(amount))) return { action: 'none' };
  if (direction === '') return 'words';
  const rateChangeUnit = unitWords ? rateUnitOf(unitWords) : column.rateUnit;
  if (rateChangeUnit === null) return 'rateUnit';
  const rateChange = figureOf(amount, rateChangeUnit);
  const action = /^(?:increase|↑|\+)/.test(direction) ? 'increase' : 'decrease';
  return rateChange === null ? 'words' : { action, rateChange, rateChangeUnit };
};

const readHold: Reader = ([amount, unitWords], column) => {
  const figure = figureOf(amount);
  if (figure === null) return 'words';
  if (isZero(figure)) return { holdMinutes: '' };
  const unit = unitWords ? timeUnitIn(unitWords) : column.kind === 'hold' ? column.timeUnit : null;
  if (unit === 'hours') return { holdMinutes: decimal(figure).times(60).toFixed() };
  return unit === 'minutes' || (unit === null && Number(figure) > LONGEST_HOLD_HOURS)
    ? { holdMinutes: figure }
    : 'words';
};

const readRecheck: Reader = ([amount, unitWords], column) => {
  if (amount === undefined) return { nextMorning: true };
  const recheckHours = figureOf(amount);
  const inHours = unitWords !== undefined || (column.timeUnit ?? 'hours') === 'hours';
  return recheckHours !== null && inHours ? { recheckHours, nextMorning: false } : 'words';
};

const INFUSION = '(?: the)?(?: heparin)?(?: infusion| drip)?';
const CALL = '(?:call|notify|contact|page)(?: the)?(?: prescriber| physician| doctor| provider| md)?';
const CAP = String.raw`(?:max(?:imum)?|cap)[.:]? ?${NUMBER} ?(?:units?|iu|u)?`;
const BOLUS = String.raw`${NUMBER}(?: ?${BOLUS_UNIT})?(?: iv)?(?: bolus)?(?:,? ?\(?${CAP}\)?)?`;
const CHANGE = `${INFUSION}(?: rate| dose)?(?: by)? ?${NUMBER}(?: ?${RATE_UNIT})?`;
const DURATION = `${NUMBER}(?: ?(${MINUTES}|${HOURS}))?`;
const MORNING = String.raw`(?:(?:the )?next|in(?: the)?|tomorrow) (?:morning|a\.?m)`;
const WHEN = `(?:(?:in |after |q ?)?${NUMBER}(?: ?(${HOURS}))?|${MORNING})`;
const JOINER = '(?:$|(?:[,;.]? (?:and then|and|then|&)|[,;.]) )';

interface Clause {
  pattern: RegExp;
  read: Reader;
  /** A bare figure means something only under its own heading. */
  only?: ColumnKind;
}

const clause = (source: string, read: Reader, only?: ColumnKind): Clause => ({
  pattern: new RegExp(`^(?:${source})${JOINER}`),
  read,
  only,
});

const CLAUSES: readonly Clause[] = [
  clause(`(?:stop|discontinue)${INFUSION}(?:,? and| &|[,;.]) ${CALL}`, () => ({ action: 'stop' })),
  clause(CALL, () => ({ callPrescriber: true })),
  clause(
    'no(?: rate| dose)? change|unchanged|same rate|continue(?: at)?(?: the)? (?:current|same) rate',
    () => ({ action: 'none' }),
  ),
  clause('no bolus', () => ({ bolus: '' })),
  clause('no hold', () => ({ holdMinutes: '' })),
  clause('no new rate', () => ({})),
  clause(`(?:hold|stop|pause)${INFUSION}(?: for| x)? ?${DURATION}`, readHold),
  clause(`(?:give )?(?:re-?|repeat )?bolus(?: of| with|:)? ${BOLUS}`, readBolus),
  clause(`(?:re-?check(?: ${LAB_NAME})?|repeat ${LAB_NAME}) ${WHEN}`, readRecheck),
  clause(`(increase|decrease|reduce|↑|↓|\\+|-)?${CHANGE}`, readChange, 'change'),
  clause(`(?:give )?${BOLUS}`, readBolus, 'bolus'),
  clause(`(?:max(?:imum)? )?${NUMBER}(?: ?units?)?`, readCap, 'cap'),
  clause(DURATION, readHold, 'hold'),
  clause(WHEN, readRecheck, 'recheck'),
];

const NOTHING = /^(?:none|nil|no|-+)$/;

/** Both sets of orders, or null where they contradict each other. */
export function combine(known: PastedOrders, added: PastedOrders): PastedOrders | null {
  const actions = [known.action, added.action];
  // A stop row often has a dash for its change.
  const settled: PastedOrders =
    actions.includes('stop') && actions.includes('none') ? { action: 'stop' } : {};
  const clashes = (key: keyof PastedOrders): boolean =>
    key in known && !(key in settled) && known[key] !== added[key];
  return (Object.keys(added) as (keyof PastedOrders)[]).some(clashes)
    ? null
    : { ...known, ...added, ...settled };
}

export function readOrderCell(cell: string, column: Column): PastedOrders | Unread {
  let rest = normalize(cell);
  if (NOTHING.test(rest)) return column.kind === 'change' ? { action: 'none' } : {};
  const clauses = CLAUSES.filter(({ only }) => only === undefined || only === column.kind);
  let orders: PastedOrders = {};
  while (rest !== '') {
    const found = clauses.find(({ pattern }) => pattern.test(rest));
    const match = found?.pattern.exec(rest);
    if (!found || !match) return 'words';
    const added = found.read(match.slice(1), column);
    if (typeof added === 'string') return added;
    const combined = combine(orders, added);
    if (combined === null) return 'words';
    orders = combined;
    rest = rest.slice(match[0].length);
  }
  return orders;
}
