// npm runs this before it packs the project, and when it installs it from a git address.
// It also runs it after `npm ci`, where `npm start` and `npm test` would only build again.
import {execSync} from 'node:child_process';
import {existsSync} from 'node:fs';

if (process.env.npm_command !== 'ci') {
  const install = existsSync('node_modules') ? '' : 'node scripts/install.js && ';
  // To stderr, since scripts read the name of the package from the stdout of `npm pack`.
  execSync(`${install}npm run build`, {stdio: ['ignore', process.stderr, process.stderr]});
}
