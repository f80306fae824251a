import { createContext, use } from 'react';

import { inks, type SurfaceName, type Tone } from '~common/theme';

/** Names the background, so that the text and icons on it take colours that can be read. */
export const Surface = createContext<SurfaceName>('ground');

export const useInk = (tone: Tone) => inks[use(Surface)][tone];
