import {z} from 'zod';
import {
  clearedStatusSchema,
  exceptionTypeSchema,
  itemSchema,
} from './apiSchemas';

export const reportRowSchema = z.object({
  listName: z.enum([
    'inPlace',
    'exceptions',
    'unclassified',
    'notSeen',
    'outOfOrder',
    'present',
    'missing',
    'notChecked',
    'notFound',
    'reshelved',
    'toDesk',
    'shelve',
    'holdShelf',
    'transit',
    'checkedOut',
  ]),
  barcode: z.string(),
  item: itemSchema.nullable(),
  scannedAt: z.string().nullable(),
  exceptionType: exceptionTypeSchema.nullable(),
  clearedStatus: clearedStatusSchema.nullable(),
});

export type ReportRow = z.infer<typeof reportRowSchema>;
export type ReportListName = ReportRow['listName'];
export type ReportList = {name: ReportListName; rows: ReportRow[]};
