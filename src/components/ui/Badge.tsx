import {useTheme} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, spacing, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

type Props = {label: string; tone?: Tone; icon?: IconName};

export function Badge({label, tone = 'neutral', icon}: Props): ReactNode {
  const backgroundColor = useTheme().theme.colors.tones[tone].surface;
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function BadgeRow({children}: PropsWithChildren): ReactNode {
  return (
    <Row gap="xs" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: radius.badge,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
