import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {chooseServer, signIn} from 'services/accounts';
import {openCache} from 'services/api/cacheFile';
import {createCompany} from 'services/members';
import {openWorkspace} from 'services/startup';

/**
 * Runs the built server for the tests of one file. `network.intercept` stands between it and the
 * app: it gets the path and a function that passes the request on, and returns the response.
 */
export function withServer() {
  const realFetch = global.fetch;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'workplace-app-'));
  const network = {url: '', dataDir, requests: [], intercept: undefined};
  let child;

  beforeAll(async () => {
    const program = path.join(__dirname, '../../../dist/server/workplace.js');
    const env = {...process.env, PORT: '0', DATA_DIR: dataDir, DATABASE_URL: ''};
    child = spawn(process.execPath, [program, 'local'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    network.url = /http:\S+/.exec(await once(child.stdout, 'data'))[0];
    global.fetch = async (url, init) => {
      const route = url.slice(network.url.length).split('?')[0];
      network.requests.push(route);
      const pass = () => realFetch(url, init);
      return network.intercept ? network.intercept(route, pass, init) : pass();
    };
  });

  beforeEach(() => Object.assign(network, {requests: [], intercept: undefined}));

  afterAll(async () => {
    await openCache(null);
    child.kill();
    await once(child, 'exit');
    rmSync(dataDir, {recursive: true});
  });

  return network;
}

export async function signInAs(network, email) {
  await chooseServer(network.url);
  await signIn(email, '000000');
  await openWorkspace();
}

/** Signs in as the admin of a new company, and returns the email. */
export async function signInAsFounder(network) {
  const email = `${randomUUID()}@example.com`;
  await signInAs(network, email);
  await createCompany({name: 'Acme', timeZone: 'UTC'});
  await openWorkspace();
  return email;
}

export const noSignal = () => Promise.reject(new TypeError('Network request failed'));
