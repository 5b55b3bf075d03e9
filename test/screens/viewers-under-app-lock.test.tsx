import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildMember } from '../support/factories';
import { buildOverview } from '../support/points-factories';
import { renderApp } from '../support/render-app';

const member = buildMember({ id: '00000000-0000-4000-8000-000000000002' });
const responses = {
  'GET /viewers': buildOverview({ newCount: 2 }),
  [`GET /members/${member.id}`]: { ...buildMe().profile, ...member, bio: 'Hi', photos: [] },
};

test.each([
  ['POST /viewers/seen', ['Tabs', { screen: 'Viewers' }], '2 more looked at you'],
  [`POST /members/${member.id}/views`, ['Profile', { memberId: member.id }], 'Hi'],
  ['POST /wallet/bonuses', ['Wallet'], 'Wallet'],
])('%s waits until the app is unlocked', async (requestName, route, coveredText) => {
  const preferences = JSON.stringify({ isAppLockEnabled: 'true' });
  await AsyncStorage.setItem('persist:lapel.preferences', preferences);
  const deviceAuthentication = {
    isAvailable: async () => true,
    authenticate: jest.fn(async () => false),
    setAppSwitcherProtected: async () => undefined,
  };
  const { requests } = await renderApp({ route, responses, adapters: { deviceAuthentication } });
  const isSent = () => requests.some(({ name }) => name === requestName);
  await screen.findByText(coveredText, { includeHiddenElements: true });
  await act(async () => undefined);
  expect(isSent()).toBe(false);

  deviceAuthentication.authenticate.mockResolvedValue(true);
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await waitFor(() => expect(isSent()).toBe(true));
});
