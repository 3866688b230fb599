import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, type Tone} from '../../theme';
import {getInitials} from '../../utils/names';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {tone?: Tone; size?: number; isRound?: boolean} & (
  {icon: IconName} | {name: string}
);

/** An icon or a name's initials on a tinted square or circle. */
export function Avatar({
  tone = 'info',
  size = 40,
  isRound,
  ...content
}: Props): ReactNode {
  const backgroundColor = useTheme().theme.colors.tones[tone].surface;
  const borderRadius = isRound ? radius.pill : radius.card;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor, borderRadius},
      ]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.56)} color={tone} />
      ) : (
        <Text
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: Math.round(size * 0.36)}}>
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
