import {useCallback, type RefCallback} from 'react';
import {useLocation} from 'react-router';

export type FocusTarget = 'composer' | 'quoteDecision' | 'sampleDecision';

/** The `state` of a link that names the element to focus on its destination page. */
export interface FocusState {
  focusTarget?: FocusTarget;
}

/** Focus moves once per navigation, so that an element mounted by a live refresh cannot take it. */
let focusedLocationKey: string | undefined;

function focusOnce(element: HTMLElement, locationKey: string) {
  if (locationKey !== focusedLocationKey && document.activeElement === document.body) {
    element.focus();
  }
  focusedLocationKey = locationKey;
}

/** Returns a ref that focuses its element if the link that opened the page named `target`. */
export function useInitialFocus(target: FocusTarget): RefCallback<HTMLElement> {
  const location = useLocation();
  const isRequested = (location.state as FocusState | null)?.focusTarget === target;
  return useCallback(
    element => {
      if (element && isRequested) {
        focusOnce(element, location.key);
      }
    },
    [isRequested, location.key],
  );
}
