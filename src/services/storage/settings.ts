import {z} from 'zod';
import {languageSchema} from '../../types/apiSchemas';
import {openDeviceStorage} from './RecordStorage';

const settingsSchema = z.object({
  /** Absent until the user overrides the device language. */
  language: languageSchema.optional(),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isSoundEnabled: z.boolean().default(true),
  isVibrationEnabled: z.boolean().default(true),
  isCameraEnabled: z.boolean().default(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export async function readSettings(): Promise<Settings> {
  return (
    (await openDeviceStorage().readRecord('settings', settingsSchema)) ??
    settingsSchema.parse({})
  );
}

export function writeSettings(settings: Settings): Promise<void> {
  return openDeviceStorage().writeRecords({settings});
}
