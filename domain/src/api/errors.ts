import { z } from 'zod';

export const errorSchema = z.object({
  error: z.enum([
    'unauthorised',
    'forbidden',
    'not_found',
    'conflict',
    'too_large',
    'invalid',
    'rate_limited',
    'internal',
    'unavailable',
  ]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each field at fault'),
});
export type ErrorAnswer = z.infer<typeof errorSchema>;
export type ErrorCode = ErrorAnswer['error'];
