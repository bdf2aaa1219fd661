import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import QueryPlaceholder from './QueryPlaceholder';

const refetchQuery = jest.fn();

function renderFailedQuery(code, shape) {
  const query = { isError: true, error: { code }, refetch: refetchQuery };
  return renderScreen(() => <QueryPlaceholder query={query} shape={shape} />);
}

test.each(['detail', 'row'])('retries a failed query of the shape "%s"', async (shape) => {
  await renderFailedQuery('internal_error', shape);

  await pressButton('Try again');

  expect(refetchQuery).toHaveBeenCalledTimes(1);
});

test('offers no retry for a resource that does not exist', async () => {
  await renderFailedQuery('not_found', 'detail');

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
