import {useNavigation} from '@react-navigation/native';
import {makeStyles, useTheme} from '@rneui/themed';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBranches} from '../context/BranchContext';
import {useStaffSession} from '../context/StaffSessionContext';
import {spacing} from '../theme';
import {BranchSheet} from './BranchSheet';
import {FocusedStatusBar} from './layout/FocusedStatusBar';
import {MAX_BAR_FONT_SCALE} from './layout/ScreenHeader';
import {Avatar} from './ui/Avatar';
import {Icon} from './ui/Icon';
import {Row} from './ui/Stack';
import {Text} from './ui/Text';
import {Touchable} from './ui/Touchable';

/** The header of the tabs: institution, branch selector and user. */
export function BranchSelectorBar(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {mode} = useTheme().theme;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const {institutionName, displayName} = useStaffSession();
  const {selectedBranch, selectBranch} = useBranches();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row style={[styles.bar, {paddingTop}]}>
      <FocusedStatusBar isOnDarkSurface={mode === 'dark'} />
      <Touchable
        aria-label={t('branches.change', {branch: selectedBranch.name})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.selector}>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {institutionName}
        </Text>
        <Row gap="xs">
          <Text
            variant="heading"
            color="info"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {selectedBranch.name}
          </Text>
          <Icon name="chevron-down" color="info" />
        </Row>
      </Touchable>
      <Touchable
        aria-label={t('settings.account', {name: displayName})}
        onPress={() => navigation.navigate('Tabs', {screen: 'Settings'})}>
        <Avatar name={displayName} size={44} isRound />
      </Touchable>
      {isSheetOpen && (
        <BranchSheet
          selectedBranchId={selectedBranch.id}
          onSelect={selectBranch}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selector: {flex: 1},
}));
