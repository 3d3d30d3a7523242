import { memo, useMemo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { present } from '../../utils/collections';
import { labInWords } from '../../utils/dosing/readLab';
import type { LabReading } from '../../utils/dosing/result';
import { capitalize, formatNumber } from '../../utils/format';
import { withLabUnit } from '../../utils/labs';
import type { Protocol } from '../../utils/protocol/schema';
import { stripOf, type Stretch, type Strip } from '../../utils/protocol/strip';
import { signInWords } from '../../utils/wording/bounds';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { useFills } from '../theme/fills';
import { makeStyles } from '../theme/theme';
import { space, type ColorName } from '../theme/tokens';
import { zoneLook } from './zoneLook';

const LOWEST_BAR = 10;
const TALLEST_BAR = 30;

/** Moves the marker of an open-ended value into the tier that it stands for. */
const NUDGE: Record<LabReading['sign'], number> = { '<': -0.02, '≤': -0.02, '=': 0, '≥': 0.02, '>': 0.02 };

function across({ from, to }: Stretch): ViewStyle {
  return { left: `${from * 100}%`, width: `${Math.max(0, to - from) * 100}%` };
}

/** Sits over its place, and slides inward near an end so that it is never cut off. */
function Label({ at, text, color }: { at: number; text: string; color: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.labelLine}>
      <Box style={{ flexGrow: at * 100 }} />
      <Text variant="label" color={color}>
        {text}
      </Text>
      <Box style={{ flexGrow: (1 - at) * 100 }} />
    </Box>
  );
}

const Bars = memo(function Bars({ bars, faults }: Pick<Strip, 'bars' | 'faults'>): ReactNode {
  const fills = useFills();
  const styles = useStyles();
  return (
    <>
      {bars.map((bar) => (
        <Box
          key={bar.id}
          style={[
            styles.bar,
            across(bar),
            fills[zoneLook(bar.zone).fill],
            { height: LOWEST_BAR + (TALLEST_BAR - LOWEST_BAR) * bar.rise },
          ]}
        />
      ))}
      {faults.map((fault) => (
        <Box key={fault.id} style={[styles.fault, across(fault)]} />
      ))}
    </>
  );
});

/** The tiers to scale, stepping up away from the target, with a marker at the lab value. */
export const RangeStrip = memo(function RangeStrip({
  protocol,
  lab,
}: {
  protocol: Protocol;
  lab?: LabReading;
}): ReactNode {
  const styles = useStyles();
  const { bars, faults, target, place } = useMemo(() => stripOf(protocol), [protocol]);
  const marker = lab && Math.min(0.99, Math.max(0.01, place(lab.value.toNumber()) + NUDGE[lab.sign]));
  const targetText = `Target ${withLabUnit(`${protocol.rangeLow}–${protocol.rangeHigh}`, protocol.labType)}`;
  const description = present([
    'Range strip',
    target && targetText,
    lab && labInWords(lab, protocol.labType),
    ...faults.map((fault) => fault.kind),
  ]);
  return (
    <Box accessible role="img" aria-label={description.join('. ')} testID="range-strip" style={styles.strip}>
      {lab && marker !== undefined && (
        <Label at={marker} text={signInWords(lab.sign, formatNumber(lab.value))} color="ink" />
      )}
      {faults.slice(0, 3).map((fault) => (
        <Label key={fault.id} at={(fault.from + fault.to) / 2} text={capitalize(fault.kind)} color="red" />
      ))}
      <Box style={styles.bars}>
        <Bars bars={bars} faults={faults} />
        {marker !== undefined && <Box style={[styles.marker, { left: `${marker * 100}%` }]} />}
      </Box>
      {target && <Label at={(target.from + target.to) / 2} text={targetText} color="green" />}
    </Box>
  );
});

const useStyles = makeStyles((colors) => ({
  strip: { gap: space.xs, paddingVertical: space.xs },
  labelLine: { flexDirection: 'row' },
  bars: { height: TALLEST_BAR + space.xs },
  bar: {
    position: 'absolute',
    bottom: 0,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.ground,
  },
  fault: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.ink,
  },
  marker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 6,
    marginLeft: -3,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.ground,
    backgroundColor: colors.ink,
  },
}));
