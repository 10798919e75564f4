import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/** Relays connections to a test's database over loopback, so that the test can cut and restore them. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set<net.Socket>();
  let isCut = false;

  const proxy = net.createServer((clientSocket) => {
    if (isCut) return clientSocket.destroy();
    const databaseSocket = net.connect(Number(target.port || 5432), target.hostname);
    function closeBothSockets() {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      databaseSocket.destroy();
    }
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) {
      socket.setNoDelay().on('error', closeBothSockets).on('close', closeBothSockets);
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxiedUrl.href,
    cutConnections() {
      isCut = true;
      for (const socket of clientSockets) socket.destroy();
    },
    restoreConnections() {
      isCut = false;
    },
    stop: () => void proxy.close(),
  };
}
