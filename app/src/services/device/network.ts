import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has any network. Whether our server answers is learnt by calling it. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // By default the library would probe a third party's address.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
