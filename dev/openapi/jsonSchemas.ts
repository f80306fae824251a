import { Schema, type SchemaFieldDescription } from 'yup';
import { z } from 'zod';

import * as api from '@pennyfrost/domain/api';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const uri = (name: string) => `#/components/schemas/${name}`;

/** Each shape that the domain exports goes by its type's name: `siteUsageSchema` is SiteUsage. */
const named = z.registry<{ id: string }>();
for (const [name, schema] of Object.entries(api).sort(([a], [b]) => a.localeCompare(b, 'en'))) {
  const id = name.replace(/^./, (first) => first.toUpperCase()).replace(/Schema$/, '');
  if (schema instanceof z.ZodObject) named.add(schema, { id });
}

const options: z.core.ToJSONSchemaParams = {
  io: 'input',
  override({ jsonSchema }) {
    if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
    if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    if (jsonSchema.format) delete jsonSchema.pattern;
  },
};

const embedded = ({ $schema, $id, ...schema }: JsonSchema): JsonSchema => schema;

function fromYup(field: SchemaFieldDescription): JsonSchema {
  if ('fields' in field) {
    const fields = Object.entries(field.fields);
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map(([name, each]) => [name, fromYup(each)])),
      required: fields
        .filter(([, each]) => 'optional' in each && !each.optional && each.default === undefined)
        .map(([name]) => name),
    };
  }
  if (
    !('tests' in field) ||
    (field.type !== 'string' && field.type !== 'number' && field.type !== 'boolean')
  )
    return {};

  const { min, max } = Object.assign({}, ...field.tests.map(({ params }) => params));
  const schema: JsonSchema = {
    type: field.type,
    ...(field.type === 'number'
      ? { minimum: min, maximum: max }
      : { minLength: min, maxLength: max }),
    enum: field.oneOf.length > 0 ? field.oneOf.map(String) : undefined,
    ...field.meta,
  };
  return field.nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

export function toJsonSchema(schema: unknown): JsonSchema {
  if (schema instanceof z.ZodType) return embedded(z.toJSONSchema(schema, options));
  // Given a value, yup also resolves the rules that depend on other fields.
  if (schema instanceof Schema) return fromYup(schema.describe({ value: {} }));
  throw new Error('Only zod and yup schemas can be described');
}

export function referTo(schema: z.ZodType): JsonSchema {
  const name = named.has(schema) && named.get(schema)?.id;
  return name ? { $ref: uri(name) } : toJsonSchema(schema);
}

export const namedSchemas = () =>
  Object.fromEntries(
    Object.entries(z.toJSONSchema(named, { ...options, uri }).schemas).map(([name, schema]) => [
      name,
      embedded(schema),
    ]),
  );
