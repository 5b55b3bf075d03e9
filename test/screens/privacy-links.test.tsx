import { screen } from '@testing-library/react-native';
import { buildMember } from '../support/factories';
import { renderApp } from '../support/render-app';

test.each([
  [null, '2'],
  ['cursor', '2+'],
])('with nextCursor %s, the Blocked members row counts %s', async (nextCursor, expectedCount) => {
  const items = [buildMember(), buildMember()];
  await renderApp({ route: ['Privacy'], responses: { 'GET /blocks': { items, nextCursor } } });
  expect(await screen.findByHintText(expectedCount)).toHaveAccessibleName('Blocked members');
});
