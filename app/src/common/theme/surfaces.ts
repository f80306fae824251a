import { colours } from './colours';

export type Tone = 'main' | 'muted' | 'info' | 'warning' | 'urgent' | 'cleared';
export type SurfaceName = 'ground' | 'panel' | 'stale' | 'filled' | 'paper';

const oneInk = (ink: string): Record<Tone, string> => ({
  main: ink,
  muted: ink,
  info: ink,
  warning: ink,
  urgent: ink,
  cleared: ink,
});

/** The colour of each tone on each surface. Every pair keeps a contrast of 4.5. */
export const inks: Record<SurfaceName, Record<Tone, string>> = {
  ground: { ...oneInk(colours.white), muted: colours.mist },
  panel: {
    main: colours.white,
    muted: colours.frost,
    info: colours.ice,
    warning: colours.amber,
    urgent: colours.orange,
    cleared: colours.mint,
  },
  stale: oneInk(colours.frost),
  filled: oneInk(colours.navy),
  paper: {
    main: colours.navy,
    muted: colours.graphite,
    info: colours.cobalt,
    warning: '#855A00',
    urgent: colours.red,
    cleared: '#0F6E4B',
  },
};

/** The backgrounds of panels, banners and tags, each with the surface that its content sits on. */
export const fills = {
  plain: { colour: colours.navy, surface: 'panel' },
  stale: { colour: colours.slate, surface: 'stale' },
  paper: { colour: colours.white, surface: 'paper' },
  info: { colour: colours.ice, surface: 'filled' },
  warning: { colour: colours.amber, surface: 'filled' },
  urgent: { colour: colours.orange, surface: 'filled' },
  cleared: { colour: colours.mint, surface: 'filled' },
} as const satisfies Record<string, { colour: string; surface: SurfaceName }>;

export type Fill = keyof typeof fills;
