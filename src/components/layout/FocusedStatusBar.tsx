import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';

/** Sets the status bar's content color while its screen is focused. */
export function FocusedStatusBar({
  isOnDarkSurface,
}: {
  isOnDarkSurface: boolean;
}): ReactNode {
  return (
    useIsFocused() && (
      <StatusBar
        barStyle={isOnDarkSurface ? 'light-content' : 'dark-content'}
      />
    )
  );
}
