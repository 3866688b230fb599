import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Column} from '../ui/Stack';
import {Text} from '../ui/Text';

type Props = {avatar: ReactNode; title: string; detail: string};

export function PageHeading({avatar, title, detail}: Props): ReactNode {
  return (
    <Column gap="sm" isCentered style={styles.heading}>
      {avatar}
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text variant="detail" color="secondaryText" isCentered>
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: spacing.md}});
