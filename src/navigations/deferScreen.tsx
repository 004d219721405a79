import {noop, once} from 'es-toolkit';
import {Suspense, use, type ComponentType} from 'react';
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

/** Like `React.lazy`, but it does not suspend once the screens are preloaded. */
export function deferScreen<Name extends keyof DeferredScreens>(name: Name) {
  function LoadedScreen(props: object) {
    const Screen = (loadedScreens ?? use(loadScreens()))[name] as ComponentType;
    return <Screen {...props} />;
  }

  function DeferredScreen(props: object) {
    return (
      <Suspense fallback={<RowsSkeleton />}>
        <LoadedScreen {...props} />
      </Suspense>
    );
  }
  return DeferredScreen as DeferredScreens[Name];
}
