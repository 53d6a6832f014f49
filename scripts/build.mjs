// node scripts/build.mjs server|office|phone… builds into dist/, or into BUILD_DIR.
import { join, resolve } from 'node:path';
import { root, run } from './run.mjs';

const out = resolve(root, process.env.BUILD_DIR ?? 'dist');

const builders = {
  async server() {
    const { build } = await import('esbuild');
    await build({
      entryPoints: { cli: join(root, 'server/src/cli/main.ts') },
      outdir: out,
      // As ESM, the bundled packages' dynamic `require` calls would throw.
      format: 'cjs',
      outExtension: { '.js': '.cjs' },
      bundle: true,
      platform: 'node',
      target: 'node20',
      external: ['bcrypt', 'better-sqlite3', 'pg-native'],
      logLevel: 'warning',
    });
  },

  async office() {
    const { build } = await import('vite');
    await build({
      root: join(root, 'web'),
      logLevel: 'warn',
      build: { outDir: join(out, 'office'), emptyOutDir: true },
    });
  },

  phone() {
    const expo = join(root, 'node_modules/expo/bin/cli');
    return run(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', join(out, 'phone')], {
      cwd: join(root, 'mobile'),
      stdio: ['ignore', 'ignore', 2],
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PREVIEW_BASE_URL: '/phone' },
    });
  },
};

for (const part of process.argv.slice(2)) await builders[part]();
