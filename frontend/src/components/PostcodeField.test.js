import { screen } from '@testing-library/react-native';
import { BERLIN_POSTCODE } from '../../test/builders/requests';
import { mockApi } from '../../test/mockApi';
import { renderScreen } from '../../test/renderScreen';
import PostcodeField from './PostcodeField';

function renderField(value) {
  return renderScreen(() => <PostcodeField value={value} onChange={jest.fn()} />);
}

test('shows the city of a postcode with a prefix and spaces', async () => {
  mockApi.onGet('/postcodes/D-10115').reply(200, BERLIN_POSTCODE);

  await renderField(' D-10115 ');

  expect(await screen.findByText('Berlin')).toBeOnTheScreen();
});

test('does not look up an incomplete postcode', async () => {
  await renderField('1011');

  expect(mockApi.history.get).toEqual([]);
});

test('says when the postcode is unknown', async () => {
  mockApi.onGet().reply(404, { code: 'unknown_postcode' });

  await renderField('00000');

  expect(await screen.findByRole('alert', { name: /can't find this postcode/ })).toBeOnTheScreen();
});

test('names a missing connection as the cause of a failed look-up', async () => {
  mockApi.onGet().networkError();

  await renderField('10115');

  expect(await screen.findByRole('alert', { name: /No connection/ })).toBeOnTheScreen();
});
