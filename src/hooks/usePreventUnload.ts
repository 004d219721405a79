import {useEffect} from 'react';
import {useServices} from '../context/servicesContext';

/** While `isEnabled`, a browser asks before it reloads or closes the page. It does nothing on a phone. */
export function usePreventUnload(isEnabled: boolean): void {
  const {preventUnload} = useServices();
  useEffect(() => (isEnabled ? preventUnload?.() : undefined), [isEnabled, preventUnload]);
}
