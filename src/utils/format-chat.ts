import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { Message } from '@/services/generated/api';
import type { OutboxEntry } from '@/store/outbox/outbox.slice';
import { formatDay } from './format-time';

const collapseLines = (text: string) => text.replace(/\s+/g, ' ');

/** "Now", "2 min" and "3 h" for today, then the day. */
export function formatChatTime(t: TFunction, instant: string, now: number): string {
  const ageMs = now - Date.parse(instant);
  if (ageMs < MINUTE_MS) return t('chat.preview.now');
  if (ageMs < HOUR_MS) return t('common.time.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.time.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return formatDay(t, instant, now);
}

export function formatMessagePreview(t: TFunction, message: Message, isOwn: boolean): string {
  const text = message.gift
    ? t('chat.preview.gift', { giftName: message.gift.name })
    : collapseLines(message.body ?? t('chat.preview.photo'));
  return isOwn ? t('chat.preview.own', { text }) : text;
}

export function formatPendingPreview(t: TFunction, { payload, refusal }: OutboxEntry<'message'>) {
  const text = payload.kind === 'text' ? collapseLines(payload.body) : t('chat.preview.photo');
  return t(refusal ? 'chat.preview.failed' : 'chat.preview.sending', { text });
}

export function formatDraftPreview(t: TFunction, draft: string): string {
  return t('chat.preview.draft', { text: collapseLines(draft) });
}
