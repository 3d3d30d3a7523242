import type { ReactNode } from 'react';
import { labInWords } from '../../utils/dosing/readLab';
import type { Adjustment, CalcResult, StopOrder } from '../../utils/dosing/result';
import { noticeText, SEVERITY, type Severity } from '../../utils/wording/notices';
import { inputsInWords, stepsOf } from '../../utils/wording/result';
import { sourceTag } from '../../utils/wording/source';
import { ZONE_NAMES } from '../../utils/wording/tiers';
import { Callout } from '../base/Callout';
import { Icon } from '../base/Icon';
import { Box } from '../base/primitives';
import { Text } from '../base/Text';
import { Inline } from '../layout/Row';
import { STACK } from '../layout/stack';
import { zoneLook } from '../table/zoneLook';
import { useFills } from '../theme/fills';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, space, type Tint } from '../theme/tokens';
import { DoseStep } from './DoseStep';

const TINT: Record<Severity, Tint> = {
  danger: 'red',
  instruction: 'accent',
  caution: 'amber',
  info: 'neutral',
};

function LabBand({ result }: { result: Adjustment | StopOrder }): ReactNode {
  const { colors } = useTheme();
  const fills = useFills();
  const styles = useStyles();
  const look = zoneLook(result.zone);
  return (
    <Inline spread accessible style={[styles.band, fills[look.soft], { borderColor: colors[look.fill] }]}>
      <Text strong>{labInWords(result.lab, result.labType)}</Text>
      <Inline>
        <Icon name={look.icon} color={look.ink} size={16} />
        <Text variant="small" strong color={look.ink}>
          {ZONE_NAMES[result.zone]}
        </Text>
      </Inline>
    </Inline>
  );
}

/** The readout. It takes a whole result, so it cannot draw a dose without naming the source. */
export function DoseCard({ result, idPrefix }: { result: CalcResult; idPrefix: string }): ReactNode {
  const styles = useStyles();
  const notices = (severity: Severity): ReactNode =>
    result.notices
      .filter((notice) => SEVERITY[notice.kind] === severity)
      .map((notice, index) => (
        <Callout
          key={index}
          tint={TINT[severity]}
          icon={severity === 'danger' ? 'call' : undefined}
          text={noticeText(notice, result.labType)}
        />
      ));
  // These may fall below the fold, so the readout points to them.
  const mustRead = result.notices.some(({ kind }) => ['instruction', 'caution'].includes(SEVERITY[kind]));
  return (
    <Box testID={`${idPrefix}-result`} style={styles.result}>
      {notices('danger')}
      <Box style={styles.readout}>
        {result.kind !== 'start' && <LabBand result={result} />}
        <Inline spread accessible style={styles.head}>
          <Text variant="caption" color="onReadoutMuted" testID={`${idPrefix}-source-name`}>
            {`${result.source.protocolName} · ${sourceTag(result.source)}`}
          </Text>
          {mustRead && (
            <Text variant="caption" strong color="onReadoutCaution">
              Read the notes below
            </Text>
          )}
        </Inline>
        {stepsOf(result).map((step) => (
          <DoseStep key={step.id} step={step} testID={`${idPrefix}-${step.id}`} />
        ))}
        <Text variant="small" color="onReadout" style={styles.foot}>
          {inputsInWords(result).join('\n')}
        </Text>
      </Box>
      {notices('instruction')}
      {notices('caution')}
      {notices('info')}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  result: { ...STACK, gap: space.sm },
  readout: { ...STACK, borderRadius: radius.lg, backgroundColor: colors.readout },
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  head: { paddingHorizontal: space.lg, paddingTop: space.md },
  foot: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
}));
