/** Maps each invalid field to its first error message. */
export const getFieldErrors = (schema, values) =>
  schema.validate(values, { abortEarly: false }).then(
    () => ({}),
    ({ inner }) =>
      Object.fromEntries(inner.toReversed().map(({ path, message }) => [path, message])),
  );
