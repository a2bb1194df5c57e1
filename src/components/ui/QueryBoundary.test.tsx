import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createApiError, createNetworkError } from '@test/fake-api';

import { QueryBoundary } from './QueryBoundary';

function renderBoundary(overrides) {
  const query = { data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...overrides };
  render(
    <QueryBoundary query={query} skeleton={null}>
      {(data) => <Text>{data}</Text>}
    </QueryBoundary>,
  );
  return query;
}

test('a pending query shows the loading state', () => {
  renderBoundary({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an offline query with no data says that nothing is saved', () => {
  renderBoundary({ isPaused: true });

  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
});

test('a failed query shows its error and can be retried', () => {
  const { refetch } = renderBoundary({ error: createApiError(500, 'server_error') });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('cached data shows offline without a refresh warning', () => {
  renderBoundary({ data: 'Cached', error: createNetworkError(), isPaused: true });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.queryByText(/^We could not refresh/)).toBeNull();
});

test('cached data shows with a warning after a failed refetch', () => {
  renderBoundary({ data: 'Cached', error: createNetworkError() });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText(/^We could not refresh/)).toBeOnTheScreen();
});

test('a 404 hides cached data', () => {
  renderBoundary({ data: 'Cached', error: createApiError(404, 'not_found') });

  expect(screen.getByText('This is no longer available to you.')).toBeOnTheScreen();
  expect(screen.queryByText('Cached')).toBeNull();
});
