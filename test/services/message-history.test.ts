import { QueryClient } from '@tanstack/react-query';
import { chatKeys } from '@/services/chat-keys';
import { catchUpHistory, loadNewestPage } from '@/services/message-history';
import { buildConversation, buildMessage, rafael } from '../support/chat';

const buildMessages = (...sequences: number[]) => sequences.map((value) => buildMessage(value));
const listSequences = (messages) => messages.map(({ sequence }) => sequence);

function createRequest(cachedSequences: number[], respond) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const setHistory = (sequences: number[]) =>
    queryClient.setQueryData(chatKeys.history(rafael.id), buildMessages(...sequences));
  setHistory(cachedSequences);
  const apiClient = { request: async (_method, _path, { query }) => respond(query, setHistory) };
  return { apiClient, queryClient, conversation: buildConversation() };
}

test('catch-up starts before a gap, not after the newest message', async () => {
  const pages = { 'message-2': { items: buildMessages(3, 4, 5), hasMore: false } };
  const request = createRequest([1, 2, 5], ({ after }) => pages[after]);
  expect(listSequences(await catchUpHistory(request))).toEqual([1, 2, 3, 4, 5]);
});

test('catch-up follows every page', async () => {
  const pages = {
    'message-1': { items: buildMessages(2, 3), hasMore: true },
    'message-3': { items: buildMessages(4), hasMore: false },
  };
  const request = createRequest([1], ({ after }) => pages[after]);
  expect(listSequences(await catchUpHistory(request))).toEqual([1, 2, 3, 4]);
});

test('the newest page keeps a message that arrived during its request', async () => {
  const request = createRequest([1], (_query, setHistory) => {
    setHistory([1, 3]);
    return { items: buildMessages(1, 2), hasMore: false };
  });
  expect(listSequences(await loadNewestPage(request))).toEqual([1, 2, 3]);
});

test('the newest page drops messages that another device deleted', async () => {
  const request = createRequest([1, 2], () => ({ items: buildMessages(3), hasMore: false }));
  expect(listSequences(await loadNewestPage(request))).toEqual([3]);
});
