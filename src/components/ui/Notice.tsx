import {useTheme} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {radius, spacing, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Action = {label: string; onPress: () => void};

export type NoticeProps = {
  tone: Tone;
  message: string;
  detail?: string | null;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
};

export function NoticeLink({
  tone,
  label,
  accessibleName,
  onPress,
}: Action & {tone: Tone; accessibleName?: string}): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.link}>
      <Text variant="label" color={tone} isCentered style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * An inline message. `children` are further links. Screen readers announce outcomes, but not
 * `info` and `neutral` statuses.
 */
export function Notice({
  tone,
  message,
  detail,
  icon = 'alert-circle-outline',
  action,
  onDismiss,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const {t} = useTranslation();
  // Two links beside the text would leave too little width for a barcode.
  const areLinksBelowText = useIsTextLarge() || Boolean(action && children);
  const backgroundColor = useTheme().theme.colors.tones[tone].surface;
  useAnnouncement(tone === 'info' || tone === 'neutral' ? undefined : message);
  return (
    <View style={[styles.row, styles.notice, {backgroundColor}]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={[styles.content, !areLinksBelowText && styles.row]}>
        <View accessible style={styles.text}>
          <Text variant="label" color={tone}>
            {message}
          </Text>
          {detail ? (
            <Text
              variant="caption"
              color={tone}
              numberOfLines={areLinksBelowText ? undefined : 3}>
              {detail}
            </Text>
          ) : null}
        </View>
        <View style={styles.row}>
          {action && <NoticeLink tone={tone} {...action} />}
          {children}
        </View>
      </View>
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
  row: {flexDirection: 'row', alignItems: 'center'},
  notice: {
    minHeight: 40,
    borderRadius: radius.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  content: {flex: 1},
  text: {flexGrow: 1, flexShrink: 1, gap: 2, padding: spacing.sm},
  link: {paddingHorizontal: spacing.sm},
  linkLabel: {fontWeight: '700', textDecorationLine: 'underline'},
});
