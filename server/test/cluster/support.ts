import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createDeployment, startProcess } from '../support/deployment.js';
import { connectSocket } from '../support/socket-client.js';
import { startTcpProxy } from '../support/tcp-proxy.js';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function startRedis(port: number) {
  const parameters = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return startProcess('redis-server', parameters, /Ready to accept connections/);
}

/** Two server processes on one database and one Redis, each with one connected member. */
export async function startCluster() {
  const deployment = await createDeployment();
  const redisPort = await findFreePort();
  const redis = await startRedis(redisPort);

  async function startNode() {
    const redisProxy = await startTcpProxy(`redis://127.0.0.1:${redisPort}`);
    const server = await deployment.startServer({ REDIS_URL: redisProxy.url });
    return { server, redisProxy };
  }

  async function connectMember({ server, redisProxy }) {
    const member = await deployment.createMember({ points: 100 });
    const client = await connectSocket(server, member);
    return { server, redisProxy, member, client, api: server.createClient(member) };
  }

  // Members connect last: a server whose first Redis connection times out closes every socket.
  const nodes = await Promise.all([startNode(), startNode()]);
  const [first, second] = await Promise.all(nodes.map(connectMember));
  return {
    deployment,
    first,
    second,
    killRedis: redis.kill,
    restartRedis: () => startRedis(redisPort),
  };
}
