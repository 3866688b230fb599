import type {PropsWithChildren, ReactNode} from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {type ForegroundColor, spacing} from '../../theme';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text, type TextVariant} from './Text';
import {Touchable} from './Touchable';

export type ListRowProps = AccessibilityProps &
  PropsWithChildren<{
    title: string;
    titleVariant?: TextVariant;
    titleColor?: ForegroundColor;
    detail?: string | null;
    leading?: ReactNode;
    trailing?: ReactNode;
    hasChevron?: boolean;
    /** Omits the padding, for a container that has its own. */
    isFlush?: boolean;
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
  }>;

/** `children` appear below the title and the detail. */
export function ListRow({
  title,
  titleVariant = 'title',
  titleColor,
  detail,
  leading,
  trailing,
  hasChevron,
  isFlush,
  onPress,
  style,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const maxLineCount = isTextLarge ? undefined : 3;
  const content = (
    <>
      {leading}
      <Column gap="xs" isExpanded style={styles.text}>
        <Text
          variant={titleVariant}
          color={titleColor}
          numberOfLines={
            titleVariant === 'callNumber' ? undefined : maxLineCount
          }>
          {title}
        </Text>
        {detail ? (
          <Text
            variant="detail"
            color="secondaryText"
            numberOfLines={maxLineCount}>
            {detail}
          </Text>
        ) : null}
        {children}
        {isTextLarge && trailing && <Row>{trailing}</Row>}
      </Column>
      {!isTextLarge && trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  const rowStyle = [styles.row, !isFlush && styles.padded, style];
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  padded: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {minWidth: '40%'},
});
