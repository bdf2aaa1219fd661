import { getInitials } from './text';

test.each([
  ['Lena Krüger', 'LK'],
  ['  Özkan  ', 'Ö'],
  ['Müller & Söhne GmbH', 'MS'],
  ['Garage „Łukasz“', 'GŁ'],
  ['24h Pannenhilfe', '2P'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
