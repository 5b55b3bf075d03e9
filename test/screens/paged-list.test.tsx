import { screen } from '@testing-library/react-native';
import { buildMember } from '../support/factories';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/render-app';

function findCell(element) {
  return element.props.onLayout && 'index' in element.props ? element : findCell(element.parent);
}

test('a layout event that arrives after its row was removed is ignored', async () => {
  const items = [buildMember({ isFavorite: true })];
  await renderApp({
    route: ['Favorites'],
    responses: { 'GET /favorites': { items, nextCursor: null } },
  });
  const { onLayout } = findCell(await screen.findByText('Rafael')).props;
  await pressButton(/^Remove/);
  await screen.findByText('No favorites yet');

  expect(() => onLayout({ nativeEvent: { layout: { width: 358, height: 70 } } })).not.toThrow();
});
