import type { ScreenDefinition } from '../ScreenDefinition';

export const accountsScreens: ScreenDefinition[] = [];
