import {useLinkTo} from '@react-navigation/native';
import {buildAppPath, type ScreenName} from '@seamlane/contract';
import {useCallback} from 'react';
import type {ScreenParams} from '../../models/navigation';

type ParamsArgument<Name extends ScreenName> = ScreenParams[Name] extends undefined
  ? []
  : [ScreenParams[Name]];

/** Returns a function that opens a screen in whichever navigator holds it. */
export function useOpenScreen() {
  const linkTo = useLinkTo();
  return useCallback(
    <Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>) =>
      linkTo(buildAppPath(name, params)),
    [linkTo],
  );
}
