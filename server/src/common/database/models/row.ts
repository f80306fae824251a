import { DataTypes, type Model, type Optional } from 'sequelize';

/** A model instance. `Defaulted` names the columns that a new row may leave out. */
export type Row<Columns extends object, Defaulted extends keyof Columns = never> = Model<
  Columns,
  Optional<Columns, Defaulted>
> &
  Columns;

export const uuidKey = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});

export const serialKey = () => ({ type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true });
