import type { ScreenDefinition } from '../ScreenDefinition';

export const monitoringScreens: ScreenDefinition[] = [];
