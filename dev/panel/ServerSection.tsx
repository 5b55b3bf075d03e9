import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { callDevRoute, runDevAction } from '../dev-api';
import { PanelButton, panelColors, PanelGroup } from './controls';
import type { SectionProps } from './section-props';

interface PanelData {
  logins: { label: string; email: string }[];
  actions: { name: string; label: string }[];
  lastCode: string | null;
}

export function ServerSection({ dependencies, runCommand }: SectionProps) {
  const { apiUrl, sessionManager, tokenStore } = dependencies;
  const [data, setData] = useState<PanelData | null>();
  useEffect(
    () => void callDevRoute<PanelData>(apiUrl, 'panel').then(setData, () => setData(null)),
    [apiUrl],
  );

  async function signIn(email: string) {
    await sessionManager.signOut();
    await sessionManager.signIn(await callDevRoute(apiUrl, 'sign-in', { body: { email } }));
  }

  if (!data) {
    return (
      <Text style={{ color: panelColors.foreground }}>
        {data === null ? `No dev server answers at ${apiUrl}.` : 'Loading…'}
      </Text>
    );
  }
  return (
    <>
      <PanelGroup title="Last sign-in code">
        <Text selectable style={{ color: panelColors.foreground, fontSize: 20 }}>
          {data.lastCode ?? 'None sent yet'}
        </Text>
      </PanelGroup>
      <PanelGroup title="Sign in as">
        {data.logins.map(({ label, email }) => (
          <PanelButton key={email} label={label} onPress={() => runCommand(() => signIn(email))} />
        ))}
      </PanelGroup>
      {tokenStore.get() && (
        <PanelGroup title="This account">
          {data.actions.map(({ name, label }) => (
            <PanelButton
              key={name}
              label={label}
              onPress={() => runCommand(() => runDevAction(dependencies, name))}
            />
          ))}
          <PanelButton label="Refresh" onPress={() => runCommand(() => undefined)} />
        </PanelGroup>
      )}
    </>
  );
}
