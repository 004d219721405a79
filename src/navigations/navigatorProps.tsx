import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {Platform, View} from 'react-native';

function BrowserScene({children}: PropsWithChildren) {
  const style = {flex: 1, visibility: useIsFocused() ? undefined : 'hidden'};
  return <View style={style}>{children}</View>;
}

/** Hides an unfocused screen in a browser, where the Tab key would otherwise reach its controls. */
export const screenLayout =
  Platform.OS === 'web'
    ? ({children}: PropsWithChildren) => <BrowserScene>{children}</BrowserScene>
    : undefined;

/**
 * The props of each signed-in stack. In a browser, an opaque screen would give the one beneath it
 * `display: none`, whose FlashList then measures its rows as 0 high, mounts them all and loses its offset.
 */
export const STACK_PROPS = {
  screenLayout,
  screenOptions: {
    headerShown: false,
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  },
} as const;
