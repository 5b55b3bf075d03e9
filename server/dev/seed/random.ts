import { createHash } from 'node:crypto';
import { base, Faker } from '@faker-js/faker';

/** Returns a generator whose sequence depends only on `key`. */
export function createRandom(key: string): Faker {
  const random = new Faker({ locale: base });
  random.seed(createHash('sha256').update(key).digest().readUInt32BE());
  return random;
}
