import {z} from 'zod';
import {staffSessionSchema} from '../../types/apiSchemas';
import {openDeviceStorage} from './RecordStorage';

const authenticationSchema = z.object({
  lastInstitution: z.object({id: z.string(), name: z.string()}).optional(),
  /** Removed at sign-out. Present without `staffSession` if the token expired. */
  user: z
    .object({
      institutionId: z.string(),
      userId: z.string(),
      username: z.string(),
      timeZone: z.string(),
    })
    .optional(),
  staffSession: staffSessionSchema.optional(),
});

export type Authentication = z.infer<typeof authenticationSchema>;

export async function readAuthentication(): Promise<Authentication> {
  return (
    (await openDeviceStorage().readRecord(
      'authentication',
      authenticationSchema,
    )) ?? {}
  );
}

export function writeAuthentication(
  authentication: Authentication,
): Promise<void> {
  return openDeviceStorage().writeRecords({authentication});
}
