import {makeStyles, useTheme} from '@rneui/themed';
import {type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, typography} from '../../theme';
import {Icon, type IconName} from './Icon';

export type InputFrameProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** `filled` has no focus ring, for a field that always keeps the focus. */
  appearance?: 'outlined' | 'plain' | 'filled';
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

/** The text input that all fields are built on. */
export function InputFrame({
  appearance = 'outlined',
  icon,
  trailing,
  isInvalid,
  style,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactNode {
  const styles = useStyles();
  const {colors, mode} = useTheme().theme;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        styles[appearance],
        isInvalid && styles.invalid,
      ]}>
      {icon && <Icon name={icon} style={styles.icon} />}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={mode}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineOffset: -2,
    outlineWidth: 0,
  },
  focused: {outlineWidth: 2, outlineColor: colors.primary},
  outlined: {borderColor: colors.outline},
  plain: {borderColor: colors.divider},
  filled: {
    borderColor: colors.field,
    backgroundColor: colors.field,
    outlineWidth: 0,
  },
  invalid: {outlineWidth: 2, outlineColor: colors.tones.error.text},
  icon: {marginLeft: spacing.md},
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    color: colors.text,
  },
}));
