import type { ScreenDefinition } from '../ScreenDefinition';

export const sensorsScreens: ScreenDefinition[] = [];
