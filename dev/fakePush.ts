import type { Push } from '@/adapters/push';

export type FakePush = Push;

export function createFakePush(_apiUrl: string): FakePush {
  return {};
}
