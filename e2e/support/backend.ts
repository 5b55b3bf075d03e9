import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface Member {
  id: string;
  email: string;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the server's dev app on its own database and port. It also serves the web export. */
export async function startBackend(entryPath = 'dev/e2e-main.ts', ...entryArguments: string[]) {
  const webDirectory = path.join(__dirname, '../.output/web');
  const serverProcess = fork(entryPath, [webDirectory, ...entryArguments], {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const [port] = await once(serverProcess, 'message');
  const url = `http://127.0.0.1:${port}`;

  async function sendRequest(method: string, route: string, body?: object, accessToken?: string) {
    const response = await fetch(url + route, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  const signIn = ({ email }: Pick<Member, 'email'>) =>
    sendRequest('POST', '/dev/sign-in', { email });

  /** Calls the API as `member`, and throws on a refusal. */
  async function requestAs(member: Member, method: string, route: string, body?: object) {
    return sendRequest(method, route, body, (await signIn(member)).accessToken);
  }

  return {
    url,
    signIn,
    requestAs,
    reset: () => sendRequest('POST', '/dev/reset'),
    seedDemo: (): Promise<{
      free: Member;
      premium: Member;
      moderator: Member;
      nearbyMembers: Member[];
    }> => sendRequest('POST', '/dev/seed'),
    /** Takes the options of the server's `createMember`, plus `photoCount` and `hasClaimedBonuses`. */
    createMember: (options: object = {}): Promise<Member> =>
      sendRequest('POST', '/dev/members', options),
    runDevAction: (member: Member, name: string) =>
      requestAs(member, 'POST', `/dev/actions/${name}`),
    async getLastCode(email: string): Promise<string> {
      return (await sendRequest('GET', `/dev/panel?email=${encodeURIComponent(email)}`)).lastCode;
    },
    async stop() {
      serverProcess.disconnect();
      await once(serverProcess, 'exit');
    },
  };
}
