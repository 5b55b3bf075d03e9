import { expect, test } from 'vitest';
import { getLocalDay } from '../../src/utils/time-zone.js';

test('an earlier day keeps its own offset across a clock change', () => {
  expect(getLocalDay(new Date('2030-04-01T12:00:00Z'), 'Europe/Lisbon', -1)).toEqual({
    date: '2030-03-31',
    startsAt: new Date('2030-03-31T00:00:00Z'),
  });
});

test('a day starts on the quarter hour in Kathmandu', () => {
  expect(getLocalDay(new Date('2030-06-15T18:15:00Z'), 'Asia/Kathmandu')).toEqual({
    date: '2030-06-16',
    startsAt: new Date('2030-06-15T18:15:00Z'),
  });
});
