export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const radius = { sm: 6, md: 10, lg: 16 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;
export const CONTROL_HEIGHT = 48;

const light = {
  ground: '#F3F6F6',
  surface: '#FFFFFF',
  sunken: '#E6EDED',
  line: '#D6E0E1',
  outline: '#748A8F',
  ink: '#0E1F24',
  muted: '#475C63',
  accent: '#0A5F67',
  accentSoft: '#DCEDED',
  onAccent: '#FFFFFF',
  amber: '#7D4700',
  amberSoft: '#FCEFD4',
  amberFill: '#E3A02B',
  green: '#14612F',
  greenSoft: '#DDF2E2',
  greenFill: '#3AA15F',
  red: '#A81F1A',
  redSoft: '#FCE5E2',
  redFill: '#DB564D',
  readout: '#0A363C',
  readoutLine: '#255259',
  onReadout: '#FFFFFF',
  onReadoutMuted: '#B2D2D4',
  onReadoutCaution: '#FAD27F',
  onReadoutAlarm: '#FFB4AB',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#091316',
  surface: '#122126',
  sunken: '#1B2E34',
  line: '#263B41',
  outline: '#69838A',
  ink: '#E9F2F2',
  muted: '#A2B7BB',
  accent: '#6BD0D2',
  accentSoft: '#12353A',
  onAccent: '#062326',
  amber: '#F4C46C',
  amberSoft: '#382A0E',
  amberFill: '#D99A2B',
  green: '#88DBA2',
  greenSoft: '#12341F',
  greenFill: '#41A866',
  red: '#FFA79E',
  redSoft: '#431A18',
  redFill: '#DE635A',
  readout: '#0D3F46',
  readoutLine: '#285B62',
  onReadout: '#FFFFFF',
  onReadoutMuted: '#B6D6D8',
  onReadoutCaution: '#FAD27F',
  onReadoutAlarm: '#FFB4AB',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export type Tint = 'accent' | 'amber' | 'green' | 'red' | 'neutral';

export const TINTS: Record<Tint, { ink: ColorName; soft: ColorName }> = {
  accent: { ink: 'accent', soft: 'accentSoft' },
  amber: { ink: 'amber', soft: 'amberSoft' },
  green: { ink: 'green', soft: 'greenSoft' },
  red: { ink: 'red', soft: 'redSoft' },
  neutral: { ink: 'muted', soft: 'sunken' },
};
