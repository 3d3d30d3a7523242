// A custom protocol with its check code: the unit of both storage and shared files.
import * as v from 'valibot';
import { fail, succeed, type Attempt } from '../attempt';
import { NAME_CHARACTERS } from '../limits';
import { printedBounds } from '../wording/bounds';
import { FIELD_LABELS, TIER_FIELD_LABELS } from '../wording/fields';
import { checkCodeOf } from './checkCode';
import type { Issue } from './issues';
import { FORMAT_VERSION, ProtocolSchema, type Protocol } from './schema';
import { validateProtocol } from './validate';

const RecordSchema = v.object({ checkCode: v.string(), protocol: ProtocolSchema });

const ClaimsAuthority = v.object({
  protocol: v.union([v.object({ builtIn: v.literal(true) }), v.object({ publication: v.object({}) })]),
});

// Built-in ids are never UUIDs, so no record can take a built-in's place.
const CustomId = v.pipe(v.string(), v.uuid());

const Named = v.object({ protocol: v.object({ name: v.string() }) });

const Versioned = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export type ProtocolRecord = v.InferOutput<typeof RecordSchema>;

export function recordOf(protocol: Protocol): ProtocolRecord {
  return { checkCode: checkCodeOf(protocol), protocol };
}

export function formatOf(json: unknown): 'current' | 'newer' | 'unknown' {
  if (!v.is(Versioned, json)) return 'unknown';
  return json.formatVersion > FORMAT_VERSION ? 'newer' : 'current';
}

function placeOf(issue: Issue, protocol: Protocol): string {
  if (issue.tierId === null) return FIELD_LABELS[issue.field];
  const bounds = protocol.tiers.filter((tier) => tier.id === issue.tierId).map(printedBounds);
  return `Tier ${bounds[0]}, ${TIER_FIELD_LABELS[issue.field].toLowerCase()}`;
}

/** Accepts a record only if it is whole, custom, true to its code and valid by the editor's own rules. */
export function readRecord(json: unknown): Attempt<Protocol> {
  if (v.is(ClaimsAuthority, json)) {
    return fail('It claims to be built in or checked by a clinician, which a custom protocol cannot.');
  }
  const parsed = v.safeParse(RecordSchema, json, { abortEarly: true });
  if (!parsed.success) {
    const field = (v.getDotPath(parsed.issues[0]) ?? 'protocol').slice(0, 60);
    return fail(`Its field “${field}” is missing, unknown or of the wrong kind.`);
  }
  const { protocol, checkCode } = parsed.output;
  if (!v.is(CustomId, protocol.id)) return fail('Its id is not that of a custom protocol.');
  if (checkCode.trim().toUpperCase() !== checkCodeOf(protocol)) {
    return fail(
      'Its content does not match its check code, so it was changed or damaged after it was saved.',
    );
  }
  const [issue] = validateProtocol(protocol);
  return issue ? fail(`${placeOf(issue, protocol)}: ${issue.message}`) : succeed(protocol);
}

/** The name in a record that may be unreadable, so that a message can say which one it means. */
export function nameIn(json: unknown): string | null {
  return v.is(Named, json) ? json.protocol.name.slice(0, NAME_CHARACTERS) : null;
}
