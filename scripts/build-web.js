// Exports the app's web build to server/dist/web, unless nothing that it is made from has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const output = join(root, 'server/dist/web');
const stamp = `${output}.sha256`;

const INPUTS = [
  'app/src',
  'app/assets',
  'app/index.ts',
  'app/app.config.js',
  'app/babel.config.js',
  'core/src',
  'package-lock.json',
];

const filesOf = (path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path))
        .sort()
        .flatMap((name) => filesOf(join(path, name)))
    : [path];

const hash = createHash('sha256');
for (const file of INPUTS.flatMap(filesOf)) hash.update(file).update(readFileSync(join(root, file)));
const digest = hash.digest('hex');

if (!existsSync(output) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  console.error('Building the web app. The first time takes a minute or two.');
  const expo = createRequire(join(root, 'app/package.json')).resolve('expo/bin/cli');
  // A running server keeps its old build until the new one is whole.
  const draft = `${output}.draft`;
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--max-workers', '2', '--output-dir', draft],
    {
      cwd: join(root, 'app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  rmSync(output, { recursive: true, force: true });
  renameSync(draft, output);
  writeFileSync(stamp, digest);
}
