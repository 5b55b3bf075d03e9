import { ApiError } from '../http/api-error.js';

/** Premium is derived from the period's end at each request; no job switches it off. */
export function isPremiumAt(currentPeriodEnd: Date | null, now: Date): boolean {
  return currentPeriodEnd !== null && currentPeriodEnd > now;
}

export function requirePremium(member: { isPremium: boolean }, parameter: string): void {
  if (!member.isPremium) {
    throw new ApiError('premium_required', `${parameter} requires a subscription`, { parameter });
  }
}
