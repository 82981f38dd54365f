import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Transport } from '@stepwell/domain';

const POLL_INTERVAL_MS = 10;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** `SCRIPT serve` in a child process. It keeps its port across restarts, and inherits no settings. */
export class ServerProcess {
  readonly url: string;
  child?: ChildProcess;

  constructor(
    private readonly script: string | URL,
    private readonly port: number,
    private readonly options: ForkOptions,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  readonly transport: Transport = async ({ url, ...request }) => {
    const response = await fetch(this.url + url, request);
    const text = await response.text();
    return { status: response.status, json: text ? (JSON.parse(text) as unknown) : undefined };
  };

  /** Resolves once the server answers HTTP requests. */
  async start(): Promise<this> {
    this.child = fork(this.script, ['serve'], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      ...this.options,
      env: { NODE_ENV: 'production', PORT: String(this.port), ...this.options.env },
    });
    while (!(await fetch(`${this.url}/health`).catch(() => undefined))) {
      if (!this.isRunning())
        throw new Error(`${String(this.script)} exited before it listened on port ${this.port}.`);
      await sleep(POLL_INTERVAL_MS);
    }
    return this;
  }

  /** Resolves to the exit code, which is null if the signal ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    if (this.child && this.isRunning()) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode ?? null;
  }

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }
}
