import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, spacing, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

export type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string | null;
};

/** The next action after a scan: the largest element of the screen. Screen readers announce it. */
export function Banner({tone, icon, title, detail}: BannerProps): ReactNode {
  const {banner: backgroundColor, onBanner: color} =
    useTheme().theme.colors.tones[tone];
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <Row accessible style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} size={30} style={{color}} />
      <View style={styles.text}>
        <Text variant="heading" style={{color}}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" style={{color}}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 58,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 2},
});
