import type {TFunction} from 'i18next';
import {z} from 'zod';

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email(t('common.emailInvalid')));
}
