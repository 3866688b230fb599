import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {Column, Row} from '../ui/Stack';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

type Props = PropsWithChildren<
  ScreenHeaderProps & {
    /** Stays below the header while the content scrolls. */
    toolbar?: ReactNode;
    /** The primary buttons. */
    footer?: ReactNode;
    /** The outcome of a footer button, shown directly above it. */
    footerNotice?: ReactNode;
  }
>;

/** The frame of a stack screen: header, content and buttons, clear of the keyboard and insets. */
export function Screen({
  toolbar,
  footer,
  footerNotice,
  children,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {toolbar && (
        <Column style={[styles.bar, styles.toolbar]}>{toolbar}</Column>
      )}
      <View style={[styles.screen, !footer && {paddingBottom: bottom}]}>
        {children}
      </View>
      {footer && (
        <Column
          style={[
            styles.bar,
            styles.footer,
            {paddingBottom: Math.max(bottom, spacing.lg)},
          ]}>
          {footerNotice}
          <Row isWrapping>{footer}</Row>
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the standard page padding. */
export function ScrollContent({children}: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.padding, pageStyles.column]}>
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  padding: {padding: spacing.lg},
  column: {flexGrow: 1, gap: spacing.md},
});

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  toolbar: {borderBottomWidth: 1},
  footer: {borderTopWidth: 1},
}));
