import NetInfo from '@react-native-community/netinfo';

// NetInfo's default reachability probe calls a Google host, which is blocked in mainland China.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToNetwork(listener: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
