import {Screen} from '../layout/Screen';

export function PerformanceScreen() {
  return <Screen title="Performance" />;
}
