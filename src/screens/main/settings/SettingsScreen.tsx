import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {pageStyles, ScrollContent} from '../../../components/layout/Screen';
import {Avatar} from '../../../components/ui/Avatar';
import {Card, ListCard} from '../../../components/ui/Card';
import {Icon} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {OptionSheet} from '../../../components/ui/OptionSheet';
import {Section} from '../../../components/ui/Section';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {SwitchRow} from '../../../components/ui/SelectionRows';
import {Text} from '../../../components/ui/Text';
import {useDeviceServices} from '../../../context/DeviceServicesContext';
import {useSettings} from '../../../context/SettingsContext';
import {useStaffSession} from '../../../context/StaffSessionContext';
import {LANGUAGE_NAMES} from '../../../i18n';
import {languageSchema} from '../../../types/apiSchemas';
import {SignOutRow} from './SignOutRow';

const SCANNING_SWITCHES = [
  {key: 'isSoundEnabled', icon: 'volume-high', labelKey: 'settings.sound'},
  {key: 'isVibrationEnabled', icon: 'vibrate', labelKey: 'settings.vibration'},
  {key: 'isCameraEnabled', icon: 'camera-outline', labelKey: 'settings.camera'},
] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const {getAppVersion} = useDeviceServices();
  const {displayName, institutionName} = useStaffSession();
  const {settings, language, updateSettings} = useSettings();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <ScrollContent>
      <Card>
        <ListRow
          isFlush
          title={displayName}
          detail={institutionName}
          leading={<Avatar name={displayName} size={52} isRound />}
        />
      </Card>
      <Section title={t('settings.scanning')}>
        <ListCard>
          {SCANNING_SWITCHES.map(({key, icon, labelKey}) => (
            <SwitchRow
              key={key}
              title={t(labelKey)}
              leading={<Icon name={icon} color="info" />}
              isSelected={settings[key]}
              onPress={() => updateSettings({[key]: !settings[key]})}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('settings.display')}>
        <ListCard>
          <ListRow
            title={t('settings.language')}
            leading={<Icon name="translate" color="info" />}
            trailing={
              <Text variant="detail" color="secondaryText">
                {LANGUAGE_NAMES[language]}
              </Text>
            }
            hasChevron
            onPress={() => setIsLanguageSheetOpen(true)}
          />
          <View style={pageStyles.padding}>
            <SegmentedControl
              label={t('settings.appearance')}
              options={APPEARANCES.map(value => ({
                value,
                label: t(`settings.appearances.${value}`),
              }))}
              selectedValue={settings.appearance}
              onSelect={appearance => updateSettings({appearance})}
            />
          </View>
        </ListCard>
      </Section>
      <SignOutRow />
      <Text variant="detail" color="secondaryText" isCentered>
        Stackhand {getAppVersion()}
      </Text>
      {isLanguageSheetOpen && (
        <OptionSheet
          label={t('settings.language')}
          options={languageSchema.options.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          selectedValue={language}
          onSelect={value => updateSettings({language: value})}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </ScrollContent>
  );
}
