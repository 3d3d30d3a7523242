import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import type { Protocol } from '../../utils/protocol/schema';
import { EMPTY_CELL, tableOf, type Heading, type TableRow } from '../../utils/wording/table';
import { Card } from '../base/Card';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { useFills } from '../theme/fills';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { zoneLook } from './zoneLook';

interface RowProps {
  row: TableRow;
  headings: Heading[];
  matched: boolean;
}

const { bounds: BOUNDS_COLUMN, ...ORDER_COLUMNS } = StyleSheet.create({
  bounds: { flex: 1.45 },
  Bolus: { flex: 1.05, textAlign: 'center' },
  Hold: { flex: 0.7, textAlign: 'center' },
  Change: { flex: 1.2, textAlign: 'center' },
  Recheck: { flex: 1.1, textAlign: 'center' },
});

function columnUnder({ title }: Heading): { flex: number } {
  return ORDER_COLUMNS[title as keyof typeof ORDER_COLUMNS] ?? BOUNDS_COLUMN;
}

const Row = memo(
  function Row({ row, headings, matched }: RowProps): ReactNode {
    const { room } = useTheme();
    const fills = useFills();
    const styles = useStyles();
    const look = zoneLook(row.zone);
    const stacked = room === 'tight';
    const columns = headings.slice(1).map(columnUnder);
    const flag = matched ? 'This result' : row.zone === 'within' && 'Target';
    return (
      <Box
        accessible
        role="listitem"
        aria-label={matched ? `This result’s row. ${row.sentence}` : row.sentence}
        testID={matched ? 'matched-row' : 'table-row'}
        style={[styles.row, matched && fills[look.soft]]}
      >
        <Box style={[styles.edge, fills[look.fill]]} />
        <Box style={!stacked && styles.cells}>
          <Box style={!stacked && BOUNDS_COLUMN}>
            <Text variant="small" strong>
              {row.bounds}
            </Text>
            {flag && (
              <Text variant="caption" strong color={look.ink}>
                {flag}
              </Text>
            )}
          </Box>
          {row.cells && !stacked ? (
            row.cells.map((cell, index) => (
              <Text
                key={index}
                variant={cell.length > 6 ? 'caption' : 'small'}
                strong={matched}
                color={cell === EMPTY_CELL ? 'muted' : 'ink'}
                style={columns[index]}
              >
                {cell}
              </Text>
            ))
          ) : (
            <Text
              variant="small"
              strong={!row.cells}
              color={row.cells ? 'ink' : 'red'}
              style={!stacked && [styles.centred, { flex: columns.reduce((sum, { flex }) => sum + flex, 0) }]}
            >
              {keepUnitsAttached(row.orders)}
            </Text>
          )}
        </Box>
        {row.remark !== '' && (
          <Text variant="caption" color="muted">
            {keepUnitsAttached(row.remark)}
          </Text>
        )}
      </Box>
    );
  },
  // The editor rebuilds every row at each keystroke, and at most one of them has changed.
  (before, after) =>
    before.row === after.row
      ? before.matched === after.matched
      : JSON.stringify(before) === JSON.stringify(after),
);

interface Props {
  protocol: Protocol;
  matchedTierId?: string;
  testID?: string;
}

const Head = memo(function Head({ headings }: { headings: Heading[] }): ReactNode {
  const styles = useStyles();
  const stacked = useTheme().room === 'tight';
  return (
    <Box aria-hidden style={[styles.cells, styles.head]}>
      {headings.slice(0, stacked ? 1 : undefined).map((heading) => (
        <Text key={heading.title} variant="caption" color="muted" style={columnUnder(heading)}>
          <Text variant="caption" strong>
            {heading.title}
          </Text>
          {heading.unit && `\n${heading.unit}`}
        </Text>
      ))}
    </Box>
  );
});

/** Fits 320 px. With large text each row becomes a sentence instead. */
export const NomogramTable = memo(function NomogramTable({
  protocol,
  matchedTierId,
  testID,
}: Props): ReactNode {
  const { headings, rows } = useMemo(() => tableOf(protocol), [protocol]);
  return (
    <Card flush testID={testID} style={useStyles().table}>
      <Head headings={headings} />
      <Box role="list" aria-label="Nomogram table">
        {rows.map((row) => (
          <Row key={row.id} row={row} headings={headings} matched={row.id === matchedTierId} />
        ))}
      </Box>
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  table: { overflow: 'hidden' },
  head: {
    alignItems: 'flex-start',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.sunken,
  },
  row: {
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: space.xs },
  cells: { flexDirection: 'row', alignItems: 'center', minHeight: space.xl },
  centred: { textAlign: 'center' },
}));
