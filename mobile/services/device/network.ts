import NetInfo from '@react-native-community/netinfo';
import { fetch as expoFetch } from 'expo/fetch';

// Left alone, NetInfo on iOS asks a Google address every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** Expo's, because React Native's own fetch follows redirects whatever it is told. */
export const deviceFetch = expoFetch as typeof fetch;
