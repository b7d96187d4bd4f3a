import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import axios from 'axios';

const messageTimeoutMs = 20_000;
const pollIntervalMs = 50;
const codePattern = /\b\d{6}\b/;

export interface OutboxMessage {
  channel: 'whatsapp' | 'sms' | 'email';
  to: string;
  type: string;
  body: string;
  sentAt: string;
}

export interface DevServerOptions {
  binaryPath: string;
  /** The RFC 3339 instant at which the server's clock is fixed. */
  now: string;
  /** Whether to add the demo salons. */
  seed: boolean;
}

/** A Go dev server on a loopback port and a database of its own. */
export interface DevServer {
  url: string;
  stop(): Promise<void>;
  /** Returns the delivered messages, newest first. */
  readOutbox(): Promise<OutboxMessage[]>;
  waitForMessage(predicate: (message: OutboxMessage) => boolean): Promise<OutboxMessage>;
  /** Returns a one-time code that no earlier call returned, sent to an email address or E.164 phone. */
  waitForCode(address: string): Promise<string>;
  /** Moves the clock and runs the periodic scans. */
  setClock(now: string): Promise<void>;
  setDeliveryMode(
    channel: OutboxMessage['channel'],
    mode: 'deliver' | 'fail' | 'hang',
  ): Promise<void>;
}

/** Compiles the dev server and returns the binary's path. */
export async function buildDevServer(repositoryDirectory: string): Promise<string> {
  const binaryPath = path.resolve(repositoryDirectory, 'build/kavua-dev');
  await promisify(execFile)('go', ['-C', 'server', 'build', '-o', binaryPath, './dev'], {
    cwd: repositoryDirectory,
  });
  return binaryPath;
}

/** Starts a binary from `buildDevServer`. It serves the booking page from `booking/dist`. */
export async function startDevServer({
  binaryPath,
  now,
  seed,
}: DevServerOptions): Promise<DevServer> {
  const child = spawn(binaryPath, ['-temporary', `-seed=${seed}`, `-now=${now}`], {
    cwd: path.dirname(binaryPath),
    env: { ...process.env, HTTP_ADDR: '127.0.0.1:0', PUBLIC_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await readServerUrl(child);
  const exit = once(child, 'exit');
  const http = axios.create({ baseURL: url, adapter: 'http', proxy: false });
  const usedCodes = new Set<string>();

  async function readOutbox(): Promise<OutboxMessage[]> {
    return (await http.get<OutboxMessage[]>('/dev/outbox.json')).data;
  }

  async function waitForMessage(
    predicate: (message: OutboxMessage) => boolean,
  ): Promise<OutboxMessage> {
    for (let elapsedMs = 0; elapsedMs < messageTimeoutMs; elapsedMs += pollIntervalMs) {
      const message = (await readOutbox()).find(predicate);
      if (message) return message;
      await delay(pollIntervalMs);
    }
    throw new Error(`No matching message reached the outbox in ${messageTimeoutMs} ms`);
  }

  return {
    url,
    readOutbox,
    waitForMessage,
    async waitForCode(address) {
      const message = await waitForMessage(
        ({ to, body }) =>
          to === address && codePattern.test(body) && !usedCodes.has(extractCode(body)),
      );
      const code = extractCode(message.body);
      usedCodes.add(code);
      return code;
    },
    async setClock(instant) {
      await http.post('/dev/clock', { now: instant });
    },
    async setDeliveryMode(channel, mode) {
      await http.put('/dev/delivery-mode', { channel, mode });
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

function extractCode(body: string): string {
  return codePattern.exec(body)?.[0] ?? '';
}

function readServerUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.stdout?.on('data', (chunk) => {
      const url = /Kavua server: (\S+)/.exec(String(chunk))?.[1];
      if (url) resolve(url);
    });
    child.once('error', reject);
    child.once('exit', (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode}`)),
    );
  });
}
