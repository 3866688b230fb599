import {useNavigation} from '@react-navigation/native';
import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {IconButton} from '../ui/IconButton';
import {Row} from '../ui/Stack';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {FocusedStatusBar} from './FocusedStatusBar';

export const HEADER_HEIGHT = 56;
/** Bars do not scroll, so their text grows less than content does. */
export const MAX_BAR_FONT_SCALE = 1.2;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string | null;
  actions?: ReactNode;
  isOverCamera?: boolean;
};

export function ScreenHeader({
  title,
  subtitle,
  actions,
  isOverCamera,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme().theme;
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = isOverCamera ? colors.cameraScrim : colors.header;
  return (
    <View style={{paddingTop, backgroundColor}}>
      <FocusedStatusBar isOnDarkSurface />
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="arrow-left"
          color="onPrimary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
    </View>
  );
}

export function HeaderAction({
  title,
  onPress,
}: {
  title: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Text
        variant="title"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: HEADER_HEIGHT, padding: spacing.xs},
  titles: {flex: 1, paddingLeft: spacing.sm},
  action: {paddingHorizontal: spacing.md},
});
