// Runs Jest with the arguments given, and a Chromium for the browser tests.
import { join } from 'node:path';
import { ensureChromium } from './chromium.mjs';
import { root, run } from './run.mjs';

try {
  await run(process.execPath, [join(root, 'node_modules/jest/bin/jest.js'), ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { CHROMIUM_PATH: await ensureChromium() },
  });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
