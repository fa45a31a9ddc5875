import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

export const BUILT_PREVIEW = join(__dirname, '../dist');

/** Serves the built preview on a free loopback port until the process ends. Returns its address. */
export async function servePreview(folder = BUILT_PREVIEW): Promise<string> {
  const files = sirv(folder, { etag: true });
  const server = createServer(files).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
