import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { keepUnitsAttached } from '../../utils/lineBreaks';
import type { Protocol } from '../../utils/protocol/schema';
import { EMPTY_CELL, tableOf, type Heading, type TableRow } from '../../utils/wording/table';
import { Card } from '../base/Card';
import { Text } from '../base/Text';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { zoneLook } from './zoneLook';

interface RowProps {
  row: TableRow;
  /** Each column's share of the width. */
  shares: number[];
  matched: boolean;
}

const SHARES: Record<string, number> = { Bolus: 1.05, Hold: 0.7, Change: 1.2, Recheck: 1.1 };
const BOUNDS_SHARE = 1.45;
const shareOf = (title: string): number => SHARES[title] ?? BOUNDS_SHARE;

const Row = memo(
  function Row({ row, shares, matched }: RowProps): ReactNode {
    const { colors, room } = useTheme();
    const styles = useStyles();
    const look = zoneLook(row.zone);
    const stacked = room === 'tight';
    const flag = matched ? 'This result' : row.zone === 'within' && 'Target';
    return (
      <View
        accessible
        role="listitem"
        aria-label={matched ? `This result’s row. ${row.sentence}` : row.sentence}
        testID={matched ? 'matched-row' : 'table-row'}
        style={[styles.row, matched && { backgroundColor: colors[look.soft] }]}
      >
        <View style={[styles.edge, { backgroundColor: colors[look.fill] }]} />
        <View style={!stacked && styles.cells}>
          <View style={!stacked && { flex: shares[0] }}>
            <Text variant="small" strong>
              {row.bounds}
            </Text>
            {flag && (
              <Text variant="caption" strong color={look.ink}>
                {flag}
              </Text>
            )}
          </View>
          {row.cells && !stacked ? (
            row.cells.map((cell, index) => (
              <Text
                key={index}
                variant={cell.length > 6 ? 'caption' : 'small'}
                strong={matched}
                color={cell === EMPTY_CELL ? 'muted' : 'ink'}
                style={[styles.centred, { flex: shares[index + 1] }]}
              >
                {cell}
              </Text>
            ))
          ) : (
            <Text
              variant="small"
              strong={!row.cells}
              color={row.cells ? 'ink' : 'red'}
              style={
                !stacked && [styles.centred, { flex: shares.slice(1).reduce((sum, share) => sum + share) }]
              }
            >
              {keepUnitsAttached(row.orders)}
            </Text>
          )}
        </View>
        {row.remark !== '' && (
          <Text variant="caption" color="muted">
            {keepUnitsAttached(row.remark)}
          </Text>
        )}
      </View>
    );
  },
  // The editor rebuilds every row at each keystroke, and at most one of them has changed.
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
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
    <View aria-hidden style={[styles.cells, styles.head]}>
      {headings.slice(0, stacked ? 1 : undefined).map(({ title, unit }, index) => (
        <Text
          key={title}
          variant="caption"
          color="muted"
          style={[{ flex: shareOf(title) }, index > 0 && styles.centred]}
        >
          <Text variant="caption" strong>
            {title}
          </Text>
          {unit && `\n${unit}`}
        </Text>
      ))}
    </View>
  );
});

/** Fits 320 px. With large text each row becomes a sentence instead. */
export const NomogramTable = memo(function NomogramTable({
  protocol,
  matchedTierId,
  testID,
}: Props): ReactNode {
  const { headings, rows } = useMemo(() => tableOf(protocol), [protocol]);
  const shares = headings.map(({ title }) => shareOf(title));
  return (
    <Card flush testID={testID} style={useStyles().table}>
      <Head headings={headings} />
      <View role="list" aria-label="Nomogram table">
        {rows.map((row) => (
          <Row key={row.id} row={row} shares={shares} matched={row.id === matchedTierId} />
        ))}
      </View>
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
