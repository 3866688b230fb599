import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type Tone} from '../../theme';
import {Avatar} from '../ui/Avatar';
import type {IconName} from '../ui/Icon';
import {Column} from '../ui/Stack';
import {Text} from '../ui/Text';

export type EmptyStateContent = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
};

/** `children` are the actions. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateContent>): ReactNode {
  return (
    <Column isCentered style={styles.container}>
      <Avatar icon={icon} tone={tone} size={72} isRound />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
