export const LIGHT = {
  page: '#f8fafc',
  card: '#ffffff',
  sunken: '#f1f5f9',
  band: '#065f46',
  bandWell: '#047857',
  tint: '#dcfce7',
  line: '#e2e8f0',
  dangerTint: '#fee2e2',
  warnTint: '#fef3c7',
  infoTint: '#dbeafe',
  ink: '#0f172a',
  soft: '#475569',
  action: '#047857',
  onAction: '#ffffff',
  onTint: '#065f46',
  onBand: '#ffffff',
  onBandSoft: '#dcfce7',
  lime: '#86efac',
  leaf: '#f6e3a8',
  danger: '#b91c1c',
  warn: '#92400e',
  info: '#1d4ed8',
  /** Control borders, never text. */
  edge: '#7b8a9f',
  scrim: '#0f172a99',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  page: '#0f172a',
  card: '#1e293b',
  sunken: '#283548',
  band: '#064e3b',
  bandWell: '#076a4e',
  tint: '#0c4536',
  line: '#334155',
  dangerTint: '#4c1d24',
  warnTint: '#45330f',
  infoTint: '#1c3460',
  ink: '#f1f5f9',
  soft: '#b6c2d2',
  action: '#86efac',
  onAction: '#052e22',
  onTint: '#bbf7d0',
  danger: '#fca5a5',
  warn: '#fcd34d',
  info: '#93c5fd',
  edge: '#94a3b8',
};

/** A text colour and the well it sits in: `good` is money in, `danger` money out or overdue, `warn` due soon and moi. */
export const TONES = {
  good: { text: 'action', well: 'tint' },
  danger: { text: 'danger', well: 'dangerTint' },
  warn: { text: 'warn', well: 'warnTint' },
  info: { text: 'info', well: 'infoTint' },
  plain: { text: 'soft', well: 'sunken' },
  band: { text: 'onBand', well: 'bandWell' },
} as const satisfies Record<string, { text: ColorName; well: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const RADIUS = { tag: 8, control: 12, card: 16, lead: 20, sheet: 24, hero: 30, round: 999 };
/** The smallest side of anything that can be tapped. */
export const TOUCH = 48;
/** How far a lead card reaches up into the header. */
export const LEAD_OVERLAP = 42;
export const SHADOW = { card: '0 1px 2px #0f172a14', raised: '0 4px 10px #0f172a40' };
