import { HOUR_MS } from '@/constants/durations';
import { createI18n } from '@/locales/i18n';
import { formatKeptRefusal } from '@/utils/format-error';

const { t } = createI18n();
const refusal = {
  code: 'conversation_limit_reached',
  details: { limit: 20, retryAfterSeconds: 3 * 3600 },
  retryAtMs: 3 * HOUR_MS,
};

test.each([
  [0, 'in 3 h'],
  [2, 'in 1 h'],
  [3, 'try again now'],
])('%i h after a refusal for 3 h, its message says "%s"', (hours, expected) => {
  expect(formatKeptRefusal(t, refusal, hours * HOUR_MS)).toContain(expected);
});
