import type { Sequelize } from 'sequelize';

import { defineAccountModels } from './accounts';
import { defineAlertModels } from './alerts';
import { defineSensorModels } from './sensors';
import { defineSiteModels } from './sites';

export type * from './accounts';
export type * from './alerts';
export type * from './sensors';
export type * from './sites';

/** Models only map columns. Constraints and defaults belong to the migrations. */
export const defineModels = (sequelize: Sequelize) => ({
  ...defineAccountModels(sequelize),
  ...defineSiteModels(sequelize),
  ...defineSensorModels(sequelize),
  ...defineAlertModels(sequelize),
});

export type Models = ReturnType<typeof defineModels>;
