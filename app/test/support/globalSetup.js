const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '../../..');

module.exports = () => {
  process.env.RECORDING = path.join(ROOT, 'node_modules/.cache/app-recording.json');
  execFileSync(process.execPath, ['--import', 'tsx', 'e2e/support/record.ts', process.env.RECORDING], {
    cwd: ROOT,
    stdio: 'inherit',
  });
};
