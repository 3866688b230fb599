/** Validators for the API values that the phone stores. `satisfies` ties each to its generated type. */
import {z} from 'zod';
import type {
  Branch,
  HoldRequest,
  Item,
  Patron,
  ShelfItem,
  StaffSession,
} from './api';

export const languageSchema = z.enum(['en', 'fr', 'de', 'es']);
export const librarySystemSchema = z.enum(['builtin', 'koha']);
export const routingSchema = z.enum(['shelve', 'holdShelf', 'transit']);
export const clearedStatusSchema = z.enum(['missing', 'lost']);
export const holdTypeSchema = z.enum([
  'standard',
  'specialRequest',
  'schedule',
  'other',
]);
export const itemFormatSchema = z.enum([
  'book',
  'serial',
  'video',
  'audio',
  'score',
  'map',
  'other',
]);
export const exceptionTypeSchema = z.enum([
  'notInCatalog',
  'onHold',
  'inTransit',
  'lost',
  'missing',
  'checkedOut',
  'wrongLocation',
]);

export const itemSchema = z.object({
  barcode: z.string(),
  catalogRecordId: z.string(),
  title: z.string(),
  author: z.string(),
  format: itemFormatSchema,
  callNumber: z.string(),
  volume: z.string().nullable(),
  copyNumber: z.string().nullable(),
  normalizedCallNumber: z.string(),
  branchId: z.string(),
  permanentLocation: z.string(),
  temporaryLocation: z.string().nullable(),
  status: z.enum([
    'available',
    'checkedOut',
    'missing',
    'lost',
    'inTransit',
    'onHoldShelf',
    'inProcess',
  ]),
  hasOpenHold: z.boolean(),
  dueAt: z.string().nullable(),
}) satisfies z.ZodType<Item>;

export const shelfItemSchema = itemSchema.extend({
  exceptionType: exceptionTypeSchema.nullable(),
}) satisfies z.ZodType<ShelfItem>;

export const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  shelvingLocations: z.array(z.string()),
}) satisfies z.ZodType<Branch>;

export const patronSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  blocked: z.boolean(),
  blockReason: z.string().nullable(),
  blockCode: z
    .enum(['restricted', 'expired', 'cardLost', 'addressUnconfirmed'])
    .nullable(),
  loanCount: z.number(),
}) satisfies z.ZodType<Patron>;

export const holdRequestSchema = z.object({
  id: z.string(),
  itemBarcode: z.string(),
  item: itemSchema,
  pickupBranchId: z.string(),
  destination: z.string(),
  routing: routingSchema,
  holdType: holdTypeSchema,
  external: z.boolean(),
  staffNote: z.string().nullable(),
  cancelled: z.boolean(),
  pulled: z.boolean(),
  pulledAt: z.string().nullable(),
  pulledByUserId: z.string().nullable(),
  pulledByName: z.string().nullable(),
  circulationGroupId: z.string().nullable(),
  circulationGroupName: z.string().nullable(),
}) satisfies z.ZodType<HoldRequest>;

export const staffSessionSchema = z.object({
  token: z.string(),
  tokenExpiresAt: z.string(),
  userId: z.string(),
  displayName: z.string(),
  permissions: z.array(
    z.enum([
      'circulation.checkin',
      'circulation.checkout',
      'holds.pull',
      'holds.manage',
      'catalog.search',
      'catalog.import',
      'shelf.inventory',
      'shelf.reshelving',
      'shelf.reading',
      'item.location.edit',
    ]),
  ),
  detectsHolds: z.boolean(),
  institutionId: z.string(),
  institutionName: z.string(),
  timeZone: z.string(),
  branchId: z.string().nullable(),
  language: languageSchema,
}) satisfies z.ZodType<StaffSession>;
