export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { tag: 6, field: 8, panel: 12, card: 20, pill: 999 } as const;

export const touchTarget = 44;

/** From this window width on, content is set in columns or centred instead of stretched. */
export const tabletWidth = 700;

export const maxContentWidth = { watching: 1180, editing: 680, card: 520 } as const;
