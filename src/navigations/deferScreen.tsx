import {noop, once} from 'es-toolkit';
import {useEffect, useState, type ComponentType} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {RowsSkeleton} from '../components/Skeleton';
import type * as deferredScreens from './deferredScreens';

type DeferredScreens = typeof deferredScreens;

let loadedScreens: DeferredScreens | undefined;

const loadScreens = once(async () => {
  loadedScreens = await import('./deferredScreens');
  return loadedScreens;
});

/** Loads the deferred screens ahead of use, so that they still open after the network drops. */
export function preloadScreens(): void {
  // The screen that needs them throws the failure to the error boundary.
  loadScreens().catch(noop);
}

/**
 * Like `React.lazy`, but with state in place of Suspense, whose low-priority retry any other update,
 * such as a countdown's tick, can interrupt.
 */
export function deferScreen<Name extends keyof DeferredScreens>(name: Name) {
  function DeferredScreen(props: object) {
    const [screens, setScreens] = useState(loadedScreens);
    const {showBoundary} = useErrorBoundary();

    useEffect(() => {
      loadScreens().then(setScreens, showBoundary);
    }, [showBoundary]);

    const Screen = screens?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <RowsSkeleton />;
  }
  return DeferredScreen as DeferredScreens[Name];
}
