import NetInfo from '@react-native-community/netinfo';

import { setAppState } from '@test/app-state';

import { trackConnectivity } from './connectivity';

test('the network state is read again when the app returns to the foreground', async () => {
  trackConnectivity('https://api.test');
  await setAppState('background');

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
