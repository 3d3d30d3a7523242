import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web build on loopback for as long as the script runs, and gives its address. */
export async function serve(folder: string): Promise<string> {
  const server = createServer(sirv(folder)).unref();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
