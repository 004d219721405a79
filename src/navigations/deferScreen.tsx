import {noop} from 'es-toolkit';
import {useEffect, useState, type ComponentType} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {RowsSkeleton} from '../components/Skeleton';

export function createScreenLoader<Screens extends object>(importScreens: () => Promise<Screens>) {
  let loadedScreens: Screens | undefined;

  async function loadScreens() {
    loadedScreens ??= await importScreens();
    return loadedScreens;
  }

  /** Loads the screens ahead of use, so that they still open after the network drops. */
  function preloadScreens(): void {
    // The screen that needs them throws the failure to the error boundary.
    loadScreens().catch(noop);
  }

  /**
   * Like `React.lazy`, but with state in place of Suspense, whose low-priority retry any other update,
   * such as a countdown's tick, can interrupt.
   */
  function deferScreen<Name extends keyof Screens>(name: Name) {
    function DeferredScreen(props: object) {
      const [screens, setScreens] = useState(loadedScreens);
      const {showBoundary} = useErrorBoundary();

      useEffect(() => {
        loadScreens().then(setScreens, showBoundary);
      }, [showBoundary]);

      const Screen = screens?.[name] as ComponentType | undefined;
      return Screen ? <Screen {...props} /> : <RowsSkeleton />;
    }
    return DeferredScreen as Screens[Name];
  }

  return {preloadScreens, deferScreen};
}

export const {preloadScreens, deferScreen} = createScreenLoader(() => import('./deferredScreens'));
