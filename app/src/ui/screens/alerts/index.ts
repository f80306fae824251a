import type { ScreenDefinition } from '../ScreenDefinition';

export const alertsScreens: ScreenDefinition[] = [];
