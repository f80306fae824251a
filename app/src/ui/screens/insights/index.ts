import type { ScreenDefinition } from '../ScreenDefinition';

export const insightsScreens: ScreenDefinition[] = [];
