import type { TFunction } from 'i18next';
import type { PointEntry, Wallet } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';

/** "1,250" or "−300". */
export function formatPoints(t: TFunction, points: number): string {
  return t(`wallet.amount.${points < 0 ? 'negative' : 'plain'}`, { points: Math.abs(points) });
}

/** "+10" or "−50". */
export function formatDelta(t: TFunction, delta: number): string {
  return delta > 0 ? t('wallet.amount.positive', { points: delta }) : formatPoints(t, delta);
}

export function formatEntryTitle(t: TFunction, entry: PointEntry): string {
  const { reason, giftName, recipientName } = entry;
  if (!giftName) return t(`wallet.history.reasons.${reason}`);
  return recipientName
    ? t('wallet.history.giftFor', { giftName, recipientName })
    : t('wallet.history.giftSent', { giftName });
}

/** "2 of 3 done: add one more tag". */
export function formatProfileProgress(t: TFunction, wallet: Wallet): string {
  if (wallet.isProfileBonusClaimed) return t('wallet.earn.profile.claimed');
  const { hasPhoto, hasBio, tagCount } = wallet.profileProgress;
  const missingTagCount = limits.profileBonusTagCount - tagCount;
  const steps = [
    { isDone: hasPhoto, text: t('wallet.earn.profile.addPhoto') },
    { isDone: hasBio, text: t('wallet.earn.profile.addBio') },
    {
      isDone: missingTagCount <= 0,
      text: t('wallet.earn.profile.addTags', { count: missingTagCount }),
    },
  ];
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return t('wallet.earn.profile.complete');
  return t('wallet.earn.profile.progress', {
    doneCount: steps.filter((step) => step.isDone).length,
    stepCount: steps.length,
    nextStep: nextStep.text,
  });
}

/** "AB12-CD34". The server ignores the hyphen. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}
