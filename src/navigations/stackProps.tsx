import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {Platform, View} from 'react-native';

function BrowserScene({children}: PropsWithChildren) {
  const style = {flex: 1, visibility: useIsFocused() ? undefined : 'hidden'};
  return <View style={style}>{children}</View>;
}

/**
 * In a browser, the stack gives the screen beneath an opaque one `display: none`. Its FlashList then
 * measures every row as 0 high, mounts them all and loses its scroll offset. `visibility` keeps the layout.
 */
const BROWSER_STACK_PROPS = {
  screenOptions: {headerShown: false, presentation: 'transparentModal'},
  screenLayout: ({children}: PropsWithChildren) => <BrowserScene>{children}</BrowserScene>,
} as const;

/** The props of each signed-in `Stack.Navigator`. */
export const STACK_PROPS =
  Platform.OS === 'web' ? BROWSER_STACK_PROPS : {screenOptions: {headerShown: false}};
