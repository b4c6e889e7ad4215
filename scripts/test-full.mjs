import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_ENV, root, run } from './fresh.mjs';
import { startPostgres } from './postgres.mjs';
import { findChromium, findProgram } from './programs.mjs';

const stdio = 'inherit';
const shared = existsSync(join(root, '../shared/samples'));
const saxon = process.env.SAXON_JAR || '/usr/share/java/Saxon-HE.jar';

const STAGES = {
  postgres: {
    needs: { 'PostgreSQL (initdb)': findProgram('initdb') },
    async run(args) {
      const postgres = await startPostgres();
      try {
        run('npx', ['vitest', 'run', '--project', 'postgres', ...args], {
          stdio,
          env: { ...process.env, TEST_DATABASE_URL: postgres.url },
        });
      } finally {
        postgres.stop();
      }
    },
  },
  shared: {
    needs: {
      'the folder ../shared': shared,
      'LibreOffice (soffice)': findProgram('soffice'),
      xmllint: findProgram('xmllint'),
      java: findProgram('java'),
      'Saxon-HE (libsaxonhe-java, or SAXON_JAR)': existsSync(saxon),
      'the folder ../shared/einvoice': existsSync(join(root, '../shared/einvoice/validate')),
    },
    run: (args) => run('npx', ['vitest', 'run', '--project', 'shared', ...args], { stdio }),
  },
  bundles: {
    needs: {},
    run() {
      const platforms = ['--platform', 'ios', '--platform', 'android'];
      // Hermes' compiler ships for x64 only.
      const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
      run('npx', ['expo', 'export', ...platforms, ...bytecode, '--output-dir', '../dist/native'], {
        cwd: join(root, 'mobile'),
        env: EXPO_ENV,
      });
    },
  },
  browser: {
    needs: { 'Chromium (on PATH, or named by CHROMIUM)': findChromium(), 'the folder ../shared': shared },
    run: (args) => run('npx', ['playwright', 'test', ...args], { stdio }),
  },
};

// `npm run test:full -- browser projects` runs one stage, and passes the rest to its runner.
const [only, ...args] = process.argv.slice(2);
const stages = only ? [STAGES[only]] : Object.values(STAGES);
const missing = stages.flatMap(({ needs }) => Object.keys(needs).filter((name) => !needs[name]));
if (missing.length > 0) {
  console.error(`The full tests need: ${[...new Set(missing)].join(', ')}.`);
  process.exit(1);
}
for (const stage of stages) await stage.run(args);
