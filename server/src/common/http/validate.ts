import type { StandardSchemaV1 } from '@standard-schema/spec';

import { Refusal } from './refusal';

/** A yup schema for what people type, or a zod one for what machines send. */
export type InputSchema<Value> = StandardSchemaV1<unknown, Value>;

const fieldOf = ({ path = [] }: StandardSchemaV1.Issue) =>
  path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');

export async function validate<Value>(schema: InputSchema<Value>, input: unknown): Promise<Value> {
  const result = await schema['~standard'].validate(input);
  if (!result.issues) return result.value;

  const fields = new Map<string, string>();
  for (const issue of result.issues) {
    const field = fieldOf(issue);
    if (field && !fields.has(field)) fields.set(field, issue.message);
  }
  throw new Refusal('invalid', result.issues[0]?.message ?? 'That could not be understood.', {
    fields: Object.fromEntries(fields),
  });
}
