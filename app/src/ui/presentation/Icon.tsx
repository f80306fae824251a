import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from '~common/theme';

import { useInk } from './Surface';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the words beside it, or its button's label, speak to a screen reader. */
export function Icon({ name, size = 22, tone = 'main' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useInk(tone)} />;
}
