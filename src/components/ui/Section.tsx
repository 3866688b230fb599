import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Column} from './Stack';
import {Text} from './Text';

export function SectionTitle({title}: {title: string}): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.title}>
      {title}
    </Text>
  );
}

export function Section({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {
    fontWeight: '700',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
