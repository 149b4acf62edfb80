import { once } from 'node:events';
import { createServer } from 'node:net';

/** This computer's address on the local network. It is set only to serve a phone over Wi-Fi. */
export const LAN_HOST = process.env.DEV_HOST || undefined;

export const API_HOST = LAN_HOST ?? '127.0.0.1';
export const API_PORT = Number(process.env.DEV_API_PORT || 8080);

/** The port on which debug builds look for Metro. */
export const METRO_PORT = 8081;

export async function isPortInUse(host: string, port: number) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}
