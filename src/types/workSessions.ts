import {z} from 'zod';
import {itemSchema, patronSchema} from './apiSchemas';

/** The fields of a work session that the phone and the server share. */
export const workSessionHeaderSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'checkIn',
    'checkOut',
    'inventory',
    'reshelving',
    'shelfReading',
  ]),
  branchId: z.string(),
  location: z.string().nullable(),
  state: z.enum(['active', 'finished', 'shared']),
  startedAt: z.string(),
  finishedAt: z.string().nullable(),
});

const workSessionTotalsSchema = z.object({
  /** Row count by report list name. */
  summary: z.record(z.string(), z.number()),
  scanCountsByDate: z.record(z.string(), z.number()),
});

export const localWorkSessionSchema = workSessionHeaderSchema.extend({
  /** Present in shelf reading. */
  shelfRange: z
    .object({startItem: itemSchema, requestedCount: z.number()})
    .optional(),
  /** Present in check-out, and only while the work session is active. */
  patron: patronSchema.optional(),
  /** Present after a stored report has replaced the scans and the item list. */
  archivedTotals: workSessionTotalsSchema.optional(),
});

export type WorkSessionHeader = z.infer<typeof workSessionHeaderSchema>;
export type WorkSessionTotals = z.infer<typeof workSessionTotalsSchema>;
export type LocalWorkSession = z.infer<typeof localWorkSessionSchema>;
