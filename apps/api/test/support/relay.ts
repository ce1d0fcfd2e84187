import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

type Fault = 'cut' | 'stall' | 'lose the answer';

/** Stands between the server and its PostgreSQL, on loopback, until the test ends. */
export async function startRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let trap: { text: string; fault: Fault; left: number } | undefined;
  let state: 'up' | 'down' | 'silent' = 'up';

  function relay(client: Socket) {
    if (state === 'down') return void client.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    let fault: Fault | undefined;
    const isSilent = () => state === 'silent' || fault !== undefined;
    client.on('data', (bytes) => {
      if (isSilent()) return;
      if (trap && trap.left > 0 && bytes.includes(trap.text)) {
        trap.left--;
        fault = trap.fault;
      }
      if (fault === 'cut') [client, database].forEach((socket) => socket.destroy());
      else if (fault !== 'stall') database.write(bytes);
    });
    database.on('data', (bytes) => isSilent() || client.write(bytes));
    for (const [socket, other] of [
      [client, database],
      [database, client],
    ] as const) {
      sockets.add(socket.setNoDelay());
      // A silent line does not pass on that one end has hung up.
      socket.on('error', () => undefined).on('close', () => isSilent() || other.destroy());
    }
  }

  const server = createServer(relay).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const cutAll = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    cutAll();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** The next `count` connections to send this statement meet the fault. */
    at(statement: string, fault: Fault, count = 1) {
      trap = { text: `${statement}\0`, fault, left: count };
    },
    isSprung: () => trap?.left === 0,
    turn(to: typeof state) {
      state = to;
      if (to === 'down') cutAll();
    },
  };
}
