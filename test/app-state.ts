import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies every AppState listener that has not been removed. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([, listener], index) => {
      if (results[index].value.remove.mock.calls.length === 0) listener(appState);
    });
  });
}
