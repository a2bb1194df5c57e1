import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the phone's state to onlineManager and focusManager, which the whole app reads. */
export function trackConnectivity(apiUrl: string): void {
  // NetInfo probes a Google address unless it is given another.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  // isInternetReachable is ignored: a school's network can reach its server but not the internet.
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS does not report a change that happened while the app was in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}
