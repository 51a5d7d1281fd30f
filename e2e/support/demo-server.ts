import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

const run = (script: string) => execFileSync(process.execPath, [fromRoot(script)], { stdio: 'inherit' });

/** Builds the product and serves its demo, with scripted replies, from an empty folder on a free port. */
export async function startDemo({ web = true, script = fromRoot('e2e/fixtures/replies.json') } = {}) {
  run('scripts/build-server.js');
  if (web) run('scripts/build-web.js');
  const folder = mkdtempSync(join(tmpdir(), 'mls-e2e-'));
  const server = spawn(process.execPath, [fromRoot('server/dist/cli.js'), 'demo', '--script', script], {
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: folder,
      AS_OF_DATE: '2026-12-15',
      RATE_LIMIT_PER_MINUTE: '1000000',
      MODEL_BASE_URL: '',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(server, 'exit');

  let printed = '';
  server.stderr.on('data', (text) => (printed += text));
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (text) => {
      const address = /is at (\S+)\n/.exec(String(text))?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The demo did not start:\n${printed}`)));
  });

  async function stop() {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }
  return { url, stop };
}
