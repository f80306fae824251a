import { object, type ObjectShape } from 'yup';

const NOT_AN_OBJECT = 'The body must be a JSON object.';

/**
 * Fields that a form and its route share. Any others are dropped, so that an answer can be sent
 * back as it is, and before yup sees them, since it trips over a key such as "constructor".
 */
export const form = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape)
    .transform((value, _typed, schema) =>
      schema.isType(value)
        ? Object.fromEntries(Object.keys(shape).map((field) => [field, value[field]]))
        : value,
    )
    .nonNullable(NOT_AN_OBJECT)
    .typeError(NOT_AN_OBJECT);
