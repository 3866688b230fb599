import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing} from '../../theme';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Text} from './Text';

/** The rounded surface at the bottom of the screen, clear of the home indicator. */
export function SheetSurface({
  style,
  children,
}: PropsWithChildren<{style?: ViewStyle}>): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={[styles.surface, {paddingBottom}, style]}>{children}</View>
  );
}

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}>;

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({title, onClose, footer, children}: Props): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.backdrop, {paddingTop}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetSurface style={styles.modalSurface}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <Row isWrapping>{footer}</Row>}
        </SheetSurface>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  surface: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  modalSurface: {
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  header: {
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  // The padding keeps the shadows of cards inside the scroll view's clip area.
  scrollView: {marginHorizontal: -spacing.xs},
  content: {gap: spacing.md, padding: spacing.xs},
}));
