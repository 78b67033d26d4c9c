import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

// Our own code is bundled; libraries stay in node_modules, as the root package declares them.
await build({
  entryPoints: {
    workplace: path('src/cli.ts'),
    calendarReader: path('src/attendance/rules/ics/calendarReader.ts'),
    readerThread: path('src/db/readerThread.js'),
    customerReader: path('src/customers/tools/importing/customerReader.ts'),
    workbookMaker: path('src/exports/workbookMaker.ts'),
    sample: path('src/learning/sample.mp3'),
  },
  loader: {'.mp3': 'copy'},
  outdir: process.argv[2] ?? path('../dist/server'),
  alias: {'@workplace/core': path('../core/src')},
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  logLevel: 'warning',
});
