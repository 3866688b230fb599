import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, spacing, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type NoticeProps = {
  tone: Tone;
  message: string;
  detail?: string | null;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
};

/** An inline message. Screen readers announce outcomes, but not `info` and `neutral` statuses. */
export function Notice({
  tone,
  message,
  detail,
  icon = 'alert-circle-outline',
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const {t} = useTranslation();
  const backgroundColor = useTheme().theme.colors.tones[tone].surface;
  useAnnouncement(tone === 'info' || tone === 'neutral' ? undefined : message);
  return (
    <View style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon} size={20} color={tone} />
      <View accessible style={styles.text}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={tone} numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={!onDismiss && styles.lastAction}>
          <Text
            variant="label"
            color={tone}
            isCentered
            style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    borderRadius: radius.button,
    paddingLeft: spacing.md,
  },
  text: {flex: 1, gap: 2, padding: spacing.sm},
  lastAction: {paddingRight: spacing.md},
  actionLabel: {fontWeight: '700', textDecorationLine: 'underline'},
});
