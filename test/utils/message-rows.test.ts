import { buildMessageRows } from '@/utils/message-rows';
import { buildMessage } from '../support/chat';
import { MEMBER_ID } from '../support/factories';

const buildOwnMessage = (sequence: number, overrides = {}) =>
  buildMessage(sequence, { senderId: MEMBER_ID, ...overrides });
const buildEntry = (clientId: string) => ({ clientId, createdAt: '2030-06-15T12:00:00.000Z' });
const buildAtLocalTime = (sequence: number, time: string) =>
  buildMessage(sequence, { sentAt: new Date(time).toISOString() });

test('receipts give each own message its state', () => {
  const messages = [1, 2, 3].map((sequence) => buildOwnMessage(sequence));
  const rows = buildMessageRows(MEMBER_ID, messages, [], { readSequence: 1, deliveredSequence: 2 });
  expect(rows.map(({ state }) => state)).toEqual(['read', 'delivered', 'sent']);
});

test('a state is shown once, under its last message', () => {
  const messages = [1, 2, 3].map((sequence) => buildOwnMessage(sequence));
  const rows = buildMessageRows(MEMBER_ID, messages, [], { readSequence: 2, deliveredSequence: 2 });
  expect(rows.map(({ showsState }) => showsState)).toEqual([false, true, true]);
});

test('a stored message replaces its outbox entry', () => {
  const message = buildOwnMessage(1, { clientId: 'client-1' });
  const rows = buildMessageRows(MEMBER_ID, [message], [buildEntry('client-1')], null);
  expect(rows).toMatchObject([{ key: 'client-1', state: 'sent' }]);
});

test('a received message with the same clientId does not hide an outbox entry', () => {
  const message = buildMessage(1, { clientId: 'client-1' });
  expect(buildMessageRows(MEMBER_ID, [message], [buildEntry('client-1')], null)).toHaveLength(2);
});

test('a pause of five minutes ends a group', () => {
  const times = ['2030-06-15T12:00', '2030-06-15T12:04', '2030-06-15T12:09'];
  const messages = times.map((time, index) => buildAtLocalTime(index + 1, time));
  const rows = buildMessageRows(MEMBER_ID, messages, [], null);
  expect(rows.map(({ continuesGroup }) => continuesGroup)).toEqual([false, true, false]);
});

test('a day starts at local midnight', () => {
  const times = ['2030-06-15T23:58', '2030-06-15T23:59', '2030-06-16T00:00'];
  const messages = times.map((time, index) => buildAtLocalTime(index + 1, time));
  const rows = buildMessageRows(MEMBER_ID, messages, [], null);
  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});
