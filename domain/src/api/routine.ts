import { z } from 'zod';

export const routineSchema = z.object({
  learning: z.boolean().describe('False once an admin has switched learning off'),
  learned: z.array(z.object({ pattern: z.enum(['rests', 'defrosts']), explanation: z.string() })),
});
export type Routine = z.infer<typeof routineSchema>;
