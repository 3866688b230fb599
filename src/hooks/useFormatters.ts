import {useSettings} from '../context/SettingsContext';
import {useStaffSession} from '../context/StaffSessionContext';
import {type Formatters, getFormatters} from '../i18n/formatters';

/** Formats in the chosen language and in the institution's time zone, whatever the phone's is. */
export function useFormatters(): Formatters {
  return getFormatters(useSettings().language, useStaffSession().timeZone);
}
