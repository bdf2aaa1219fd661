// The tokens of the fake payment service in server/dev/.
const TEST_CARD_TOKENS = {
  4000000000000002: 'card_declined',
  4000000000000077: 'card_slow',
};

export async function tokeniseCard({ number }) {
  return TEST_CARD_TOKENS[number] ?? 'card_approved';
}
