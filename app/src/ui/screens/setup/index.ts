import type { ScreenDefinition } from '../ScreenDefinition';

export const setupScreens: ScreenDefinition[] = [];
