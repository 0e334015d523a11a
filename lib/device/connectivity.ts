import NetInfo from '@react-native-community/netinfo';

// On iOS NetInfo would otherwise probe a Google address. This must run before the first listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: () => void): () => void {
  let previousNetwork: string | undefined;
  // NetInfo also reports the initial state and changes of signal strength, which call for no retry.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}/${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });
}
