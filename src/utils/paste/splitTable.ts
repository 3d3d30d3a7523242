import Papa from 'papaparse';
import { fail, succeed, type Attempt } from '../attempt';
import { NOTE_CHARACTERS } from '../limits';
import { columnOf, type Column } from './columns';

export interface Grid {
  delimiter: string;
  columns: Column[];
  /** Rows above the headings, such as a title. */
  preamble: string[][];
  rows: string[][];
}

// Papa's own guess is misled by titles and decimal commas, so each is tried and the headings decide.
const DELIMITERS = ['\t', ';', '|', ','];
const ROWS_SEARCHED = 40;

function split(text: string, delimiter: string, preview: number = 0): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, preview, newline: '\n', skipEmptyLines: 'greedy' });
}

function headingScore(row: string[]): number {
  const kinds = new Set(
    row.slice(0, ROWS_SEARCHED).map((cell) => columnOf(cell.slice(0, NOTE_CHARACTERS)).kind),
  );
  kinds.delete('unknown');
  return kinds.has('bounds') && kinds.has('change') ? kinds.size : 0;
}

export function splitTable(pasted: string): Attempt<Grid> {
  const text = pasted.replace(/\r\n?/g, '\n');
  const candidates = DELIMITERS.flatMap((delimiter) =>
    split(text, delimiter, ROWS_SEARCHED).data.map((row, index) => ({
      delimiter,
      row,
      index,
      score: headingScore(row),
    })),
  );
  const [best] = candidates.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
  if (!best) {
    return fail(
      'No row of headings was found. Copy the table with its headings, among them the lab test and the rate change.',
    );
  }
  const { data, errors } = split(text, best.delimiter);
  if (errors.length > 0) return fail('A quotation mark is not closed, so the cells cannot be told apart.');
  if (data.some((row) => row.some((cell) => cell.length > NOTE_CHARACTERS))) {
    return fail(`A cell has more than ${NOTE_CHARACTERS} characters. Copy the table alone.`);
  }
  return succeed({
    delimiter: best.delimiter,
    columns: best.row.map(columnOf),
    preamble: data.slice(0, best.index),
    rows: data.slice(best.index + 1),
  });
}
