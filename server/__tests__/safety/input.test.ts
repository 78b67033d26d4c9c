import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE, toIso} from '@workplace/core/time';
import {send} from '../support/server';
import {mutationsOf, schemasOf} from './mutations';
import {routeTable} from './table';
import {describedRoutes, routeOf, seedWorld, watchRows} from './world';

/** An address holds only text, and no half of a surrogate pair. */
const forAddress = values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      (typeof value === 'string' ? value.slice(0, 700) : JSON.stringify(value))?.toWellFormed(),
    ]),
  );

function badInputs(operation, good) {
  let seed = 0;
  const pick = values =>
    fc.sample(fc.subarray(values, {minLength: 2, maxLength: 2}), {seed: seed++, numRuns: 1})[0];
  // Without its id and its file, a create is a new one.
  const fresh = {...good, body: good.body && {...good.body, id: undefined, photoUrl: undefined}};
  return Object.entries(schemasOf(operation)).flatMap(([part, schema]) =>
    mutationsOf(schema, fresh[part] ?? {}, pick).map(value => ({
      ...fresh,
      [part]: part === 'body' ? value : forAddress(value),
    })),
  );
}

test('no bad input is a fault of the server, or is half written', {timeout: 300_000}, async () => {
  const world = await seedWorld();
  const {server} = world;
  const described = await describedRoutes(server);
  const table = routeTable(world);
  const checkRows = await watchRows(server);
  const statuses = [];

  async function attempt({name, rightful}, input) {
    const headers = {authorization: `Bearer ${rightful.token}`};
    const {status, body} = await send(server, routeOf(name), input, headers);
    const label = `${name} ${JSON.stringify(input).slice(0, 500)}`;
    const isClear = status < 500 && body.code && body.message;
    expect.soft(status === 200 || isClear, `${status} from ${label}`).toBeTruthy();
    await checkRows(status, label);
    statuses.push(status);
  }

  // Each route once, with the last of its rows.
  for (const row of new Map(table.map(one => [one.name, one])).values()) {
    // A new minute and no tries counted, so that inputs are judged and not turned away unread.
    server.at(toIso(Date.now() + MINUTE));
    await server.context.db.write(({sql}) => sql.deleteFrom('allowances').execute());
    await row.rightful.signIn();
    await checkRows(200, 'signing in');
    for (const input of badInputs(described.get(row.name), row.inputFor(row.rightful))) {
      await attempt(row, input);
    }
  }
  // Whatever was accepted must also be readable.
  for (const row of table.filter(({name}) => name.startsWith('GET'))) {
    await row.rightful.signIn();
    await checkRows(200, 'signing in');
    await attempt(row, row.inputFor(row.rightful));
  }
  const count = status => statuses.filter(one => one === status).length;
  expect(count(200)).toBeGreaterThan(500);
  expect(count(400)).toBeGreaterThan(1500);
});
