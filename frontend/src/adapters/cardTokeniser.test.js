import { tokeniseCard } from './cardTokeniser';

test('rejects every card while no payment provider is connected', async () => {
  const card = {
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2039,
    securityCode: '123',
  };

  await expect(tokeniseCard(card)).rejects.toMatchObject({ code: 'payments_unavailable' });
});
