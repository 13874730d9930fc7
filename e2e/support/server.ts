import { once } from 'node:events';
import { createReadStream, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
};

/** Compressed, because two tabs that load a file too large for the browser's cache at the same time make one fail. */
const CACHED = { 'cache-control': 'max-age=86400, immutable', 'content-encoding': 'gzip' };

const isFile = (path: string) => statSync(path, { throwIfNoEntry: false })?.isFile();

/** Serves the web build on a free loopback port. `expo serve` would listen on every interface. */
export async function serveBuild(root = join(__dirname, '../../dev/dist'), { cached = false } = {}) {
  if (!isFile(join(root, 'index.html'))) throw new Error('There is no web build. Run `npm run build:web` first.');
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const file = join(root, extname(pathname) ? pathname : 'index.html');
    if (!isFile(file)) return response.writeHead(404).end();
    response.setHeader('content-type', TYPES[extname(file)] ?? 'application/octet-stream');
    if (cached) response.writeHead(200, CACHED).end(gzipSync(readFileSync(file), { level: 1 }));
    else createReadStream(file).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
