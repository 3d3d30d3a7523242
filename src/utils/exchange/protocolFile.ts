import * as v from 'valibot';
import { fail, succeed, type Attempt, type Failure } from '../attempt';
import { parseJson } from '../json';
import { MAX_FILE_BYTES, MAX_PROTOCOLS } from '../limits';
import { checkCodeOf } from '../protocol/checkCode';
import { formatOf, nameIn, readRecord, recordOf } from '../protocol/record';
import { FORMAT_VERSION, type Protocol } from '../protocol/schema';

export interface ProtocolFile {
  name: string;
  text: string;
}

const FORMAT = 'tierline-protocols';
const Marked = v.object({ format: v.literal(FORMAT) });
const Listed = v.object({ protocols: v.pipe(v.array(v.unknown()), v.nonEmpty()) });

export const TOO_LARGE: Failure = fail('The file is larger than 1 MB, the most that Tierline reads.');
const FOREIGN = fail(
  'This is not a Tierline protocol file. To bring in a spreadsheet, use “Paste a table” in the editor.',
);

function fileText(protocols: Protocol[]): string {
  const json = JSON.stringify(
    { format: FORMAT, formatVersion: FORMAT_VERSION, protocols: protocols.map(recordOf) },
    null,
    '\t',
  );
  // Plain ASCII reads the same whether an editor saves it again as UTF-8 or as ANSI.
  return `${json.replace(/[\u007f-\uffff]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`)}\n`;
}

function textsWithinLimit(protocols: Protocol[]): string[] {
  const text = fileText(protocols);
  // The margin leaves room for the carriage returns that a Windows editor adds.
  if (text.length <= MAX_FILE_BYTES * 0.9) return [text];
  const half = Math.ceil(protocols.length / 2);
  return [protocols.slice(0, half), protocols.slice(half)].flatMap(textsWithinLimit);
}

function fileStem([first, ...others]: Protocol[]): string {
  if (!first || others.length > 0) return FORMAT;
  const words = first.name.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return ['tierline', ...words, checkCodeOf(first)].join('-');
}

/** One file, or several where one would be too large to import. */
export function writeProtocolFiles(protocols: Protocol[]): ProtocolFile[] {
  return textsWithinLimit(protocols).map((text, index, { length }) => ({
    name: `${fileStem(protocols)}${length > 1 ? `-${index + 1}-of-${length}` : ''}.json`,
    text,
  }));
}

function whyNotJson(text: string): Failure {
  if (text === '') return fail('The file is empty.');
  if (text.replaceAll('\0', '').includes(FORMAT) && text.includes('\0')) {
    return fail('The file was saved as UTF-16 (“Unicode”). Save it as UTF-8, or ask for it again.');
  }
  if (!text.includes(FORMAT)) return FOREIGN;
  return fail('The file is cut off or damaged. Ask for it to be shared again.');
}

/** All of a file's protocols, or none and the cause. */
export function readProtocolFile(fileContent: string): Attempt<Protocol[]> {
  const text = fileContent.trim();
  const json = parseJson(text);
  if (json === undefined) return whyNotJson(text);
  if (!v.is(Marked, json) || formatOf(json) === 'unknown') return FOREIGN;
  if (formatOf(json) === 'newer')
    return fail('The file comes from a newer version of Tierline. Update the app to import it.');
  if (!v.is(Listed, json)) return fail('The file holds no protocols.');
  if (json.protocols.length > MAX_PROTOCOLS)
    return fail(`The file holds more than ${MAX_PROTOCOLS} protocols.`);

  const protocols = new Map<string, Protocol>();
  for (const [index, record] of json.protocols.entries()) {
    const read = readRecord(record);
    if (read.ok && !protocols.has(read.value.id)) {
      protocols.set(read.value.id, read.value);
      continue;
    }
    const name = nameIn(record);
    const cause = read.ok ? 'It is in the file twice.' : read.message;
    return fail(`${name ? `“${name}”` : `Protocol ${index + 1}`} cannot be imported. ${cause}`);
  }
  return succeed([...protocols.values()]);
}
