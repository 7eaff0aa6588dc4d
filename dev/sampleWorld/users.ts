import bcrypt from 'bcryptjs';
import { random } from './random';

const OTHER_USER_COUNT = 140;

export const TEST_PASSWORD = 'fairway-1234';

export const TEST_LOGINS = [
  {
    id: 'a1e80000-0000-4000-8000-000000000001',
    email: 'alex@marram.test',
    displayName: 'Alex Rivera',
    handle: 'alex',
  },
  {
    id: 'a1e80000-0000-4000-8000-000000000002',
    email: 'sam@marram.test',
    displayName: 'Sam Okafor',
    handle: 'sam',
  },
] as const;

/** The test logins come first. The other users cannot sign in with a password. */
export function generateUsers() {
  const passwordHash = bcrypt.hashSync(TEST_PASSWORD);
  const home = { homeName: 'Monterey, CA', homeLat: 36.6002, homeLng: -121.8947 };

  const otherUsers = Array.from({ length: OTHER_USER_COUNT }, (_, index) => {
    const firstName = random.person.firstName();
    const handle = `${firstName.toLowerCase().replace(/[^a-z]/g, '')}_${index}`;
    const displayName = `${firstName} ${random.person.lastName()}`;
    return { id: random.string.uuid(), email: `${handle}@marram.test`, displayName, handle };
  });

  return [
    ...TEST_LOGINS.map((login) => ({ ...login, ...home, passwordHash })),
    ...otherUsers.map((user) => ({ ...user, ...home, passwordHash: null })),
  ];
}
