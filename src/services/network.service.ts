import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// NetInfo's default reachability probe calls a Google host, which is blocked in mainland China.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToNetwork(listener: (hasNetwork: boolean) => void): () => void {
  const removeListener = NetInfo.addEventListener(state => listener(state.isConnected !== false));
  // iOS sends no network events to an app in the background.
  const resumeSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });
  return () => {
    removeListener();
    resumeSubscription.remove();
  };
}
