import type { ScreenDefinition } from '../ScreenDefinition';
import { ConnectSensorsScreen } from './ConnectSensorsScreen';
import { SensorEditScreen } from './SensorEditScreen';
import { SensorsScreen } from './SensorsScreen';

const forInstallers = { under: 'Settings', needs: 'configure' } as const;

export const sensorsScreens: ScreenDefinition[] = [
  { name: 'Sensors', component: SensorsScreen, path: 'sensors', ...forInstallers },
  {
    name: 'ConnectSensors',
    component: ConnectSensorsScreen,
    path: 'sensors/connect',
    ...forInstallers,
  },
  { name: 'SensorEdit', component: SensorEditScreen, path: 'sensors/:sensorKey', ...forInstallers },
];
