import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { createTestDependencies } from './test-dependencies';

/**
 * Renders the whole app, then navigates with `route`, such as ['Profile', { memberId }] or
 * ['Tabs', { screen: 'Me' }]. `me: null` starts signed out.
 */
export async function renderApp({ route, ...options } = {}) {
  const dependencies = await createTestDependencies(options);
  render(<App dependencies={dependencies} />);
  await waitFor(() => expect(dependencies.navigationRef.isReady()).toBe(true));
  if (route) await act(async () => dependencies.navigationRef.navigate(...route));
  return dependencies;
}
