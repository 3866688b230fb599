import {makeStyles, Button as ThemedButton, useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {
  CONTROL_HEIGHT,
  getForegroundColor,
  MIN_TOUCH_SIZE,
  radius,
} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  title: string;
  onPress: () => void;
  icon?: IconName;
  isSecondary?: boolean;
  /** A small, fully rounded button for use inside a row. */
  isPill?: boolean;
  /** Shares its row equally with other expanded buttons. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  title,
  onPress,
  icon,
  isSecondary,
  isPill,
  isExpanded,
  isDisabled,
  isLoading,
}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme().theme;
  const enabledColor = isSecondary ? 'info' : 'onPrimary';
  const color = isDisabled ? 'disabled' : enabledColor;
  return (
    <ThemedButton
      aria-label={title}
      type={isSecondary ? 'outline' : 'solid'}
      radius={isPill ? radius.pill : radius.button}
      onPress={() => onPress()}
      disabled={isDisabled}
      loading={isLoading}
      loadingProps={{
        color: getForegroundColor(colors, color),
        'aria-label': title,
      }}
      containerStyle={isExpanded && styles.expanded}
      buttonStyle={[
        styles.button,
        isSecondary && styles.secondary,
        isPill && styles.pill,
      ]}
      disabledStyle={styles.disabled}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text variant={isPill ? 'label' : 'title'} color={color} isCentered>
        {title}
      </Text>
    </ThemedButton>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  secondary: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  pill: {minHeight: MIN_TOUCH_SIZE},
  // Equal widths while the titles fit; a longer title takes more, then wraps to its own line.
  expanded: {flexGrow: 1, flexShrink: 1, minWidth: '40%'},
  disabled: {backgroundColor: colors.field, borderColor: colors.field},
}));
