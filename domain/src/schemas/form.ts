import { NumberSchema, object, StringSchema, type ObjectShape } from 'yup';

const NOT_AN_OBJECT = 'The body must be a JSON object.';

/** yup calls `toString` on whatever a text or number field is sent, which JSON can overwrite. */
function harmless(value: unknown, field: unknown): unknown {
  const wantsScalar = field instanceof StringSchema || field instanceof NumberSchema;
  return wantsScalar && typeof value === 'object' && value !== null ? {} : value;
}

const knownFields = (shape: ObjectShape, sent: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, harmless(sent[name], field)]),
  );

/**
 * Fields that a form and its route share. Any others are dropped, so that an answer can be sent
 * back as it is, and before yup sees them, since it trips over a key such as "constructor".
 */
export const form = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape)
    .transform((sent, _typed, schema) => (schema.isType(sent) ? knownFields(shape, sent) : sent))
    .nonNullable(NOT_AN_OBJECT)
    .typeError(NOT_AN_OBJECT);
