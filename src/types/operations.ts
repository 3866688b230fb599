/** The records of the sync queue. */
import {z} from 'zod';
import {
  clearedStatusSchema,
  exceptionTypeSchema,
  itemSchema,
  routingSchema,
} from './apiSchemas';
import {workSessionHeaderSchema} from './workSessions';

const queueFieldsSchema = z.object({
  sequenceNumber: z.number(),
  /** Only scans remain stored as `acknowledged`; other operations are removed. */
  status: z.enum(['pending', 'acknowledged', 'rejected']),
  rejectionCode: z.string().optional(),
});

const workSessionOperationSchema = queueFieldsSchema.extend({
  type: z.literal('workSession'),
  workSessionId: z.string(),
  workSession: workSessionHeaderSchema,
});

/** Holds the phone's evaluation while pending, and the server's once acknowledged. */
const scanSchema = queueFieldsSchema.extend({
  type: z.literal('scan'),
  workSessionId: z.string(),
  id: z.string(),
  scannedAt: z.string(),
  /** The date of `scannedAt` in the institution's time zone. */
  dateKey: z.string(),
  barcode: z.string(),
  result: z.enum([
    'unclassified',
    'ok',
    'exception',
    'present',
    'missing',
    'outOfOrder',
    'notFound',
  ]),
  item: itemSchema.nullable(),
  /** True if `item` is the outcome of a check-in or a loan, which the sync must not replace. */
  isItemFinal: z.boolean().optional(),
  exceptionType: exceptionTypeSchema.nullable(),
  clearedStatus: clearedStatusSchema.nullable(),
  /** Present in check-in. */
  checkIn: z
    .object({
      routing: routingSchema,
      destinationBranchId: z.string().nullable(),
    })
    .optional(),
  /** True from the sync that revealed `exceptionType` until the user has reviewed it. */
  hasLateException: z.boolean().optional(),
});

const pulledMarkOperationSchema = queueFieldsSchema.extend({
  type: z.literal('pulledMark'),
  holdId: z.string(),
  itemTitle: z.string(),
  pulled: z.boolean(),
});

const reportOperationSchema = queueFieldsSchema.extend({
  type: z.literal('report'),
  workSessionId: z.string(),
});

export const operationSchema = z.discriminatedUnion('type', [
  workSessionOperationSchema,
  scanSchema,
  pulledMarkOperationSchema,
  reportOperationSchema,
]);

export type Operation = z.infer<typeof operationSchema>;
export type Scan = z.infer<typeof scanSchema>;
export type PulledMarkOperation = z.infer<typeof pulledMarkOperationSchema>;

/** An operation before the queue has assigned its queue fields. */
export type OperationDraft<T = Operation> = T extends Operation
  ? Omit<T, keyof z.infer<typeof queueFieldsSchema>>
  : never;

/** What a workflow knows about a barcode when it is scanned. */
export type ScanDraft = Pick<Scan, 'barcode' | 'result'> &
  Partial<
    Pick<
      Scan,
      'item' | 'isItemFinal' | 'exceptionType' | 'clearedStatus' | 'checkIn'
    >
  >;
