import type { Zone } from '../../utils/protocol/tiers';
import type { IconName } from '../base/Icon';
import { TINTS, type ColorName } from '../theme/tokens';

interface ZoneLook {
  ink: ColorName;
  soft: ColorName;
  fill: ColorName;
  /** So that colour never carries the meaning alone. */
  icon: IconName;
}

const LOOKS: Record<Zone | 'unknown', ZoneLook> = {
  below: { ...TINTS.amber, fill: 'amberFill', icon: 'alert' },
  within: { ...TINTS.green, fill: 'greenFill', icon: 'check' },
  above: { ...TINTS.red, fill: 'redFill', icon: 'error' },
  unknown: { ...TINTS.neutral, fill: 'outline', icon: 'info' },
};

export function zoneLook(zone: Zone | null): ZoneLook {
  return LOOKS[zone ?? 'unknown'];
}
