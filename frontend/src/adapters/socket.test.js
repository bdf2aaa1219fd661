import { openSocket } from './socket';

test('sends the token as a bearer header on the handshake', () => {
  global.WebSocket = jest.fn();

  openSocket('wss://api.pannio.example/ws', 'token-1');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.pannio.example/ws', null, {
    headers: { Authorization: 'Bearer token-1' },
  });
});
