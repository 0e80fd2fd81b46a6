import type { Connectivity } from '@domain/device';
import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(serverAddress: string): Connectivity {
  // Left alone, it pings an address of Google's on iOS.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    onReconnect(listener) {
      // It also reports the state at hand, and each change of signal strength.
      let known: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = isConnected ? type : 'none';
        if (isConnected && known && known !== network) listener();
        known = network;
      });
    },
  };
}
