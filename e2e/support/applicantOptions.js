import { test } from '@playwright/test';

const OWNER_NAMES = [
  'Katrin Albrecht',
  'Cem Özdemir',
  'Marek Zieliński',
  'Uwe Rademacher',
  'Sabine Voigt',
  'Hakan Erdem',
  'Jens Lehmann',
  'Dirk Hoffmann',
  'Anja Seidel',
  'Paweł Wróbel',
  'Frank Neubauer',
  'Derya Aksoy',
  'Ralf Winkler',
  'Birgit Kessler',
  'Timo Engelhardt',
  'Ewa Sikora',
  'Lars Petersen',
  'Nadine Böhm',
];
const NAME_PREFIXES = [
  'Autohaus',
  'Kfz-Technik',
  'Autoservice',
  'Werkstatt',
  'Pannendienst',
  'Kfz-Meister',
  'Autodienst',
  'Motorwerk',
];

let applicantCount = 0;

/** Returns the options of a pending workshop that is no duplicate of another test's. */
export function buildApplicantOptions(overrides) {
  // Each worker process counts from zero, so `workerIndex` keeps their names and addresses apart.
  const { workerIndex } = test.info();
  const index = applicantCount++;
  const name = OWNER_NAMES[index % OWNER_NAMES.length];
  const prefix = NAME_PREFIXES[(index + workerIndex) % NAME_PREFIXES.length];
  return {
    status: 'pending',
    name,
    workshopName: `${prefix} ${name.split(' ').at(-1)}`,
    address: `Weserstr. ${workerIndex * OWNER_NAMES.length + index + 1}`,
    postcode: '12045',
    ...overrides,
  };
}
