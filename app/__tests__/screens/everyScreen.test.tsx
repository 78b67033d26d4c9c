import {getPathFromState} from '@react-navigation/native';
import {areas} from 'screens/areas';
import {store} from 'store';
import {account} from 'store/account';
import {signInAs, withServer} from '../support/server';
import {fillCompany} from './company';
import {launch, shown, withPhone} from './phone';

const network = withServer();
withPhone();

const stacks = areas.flatMap(area => area.stacks);
const screensOf = some => some.flatMap(stack => Object.entries(stack.screens));
const isForLoners = stack => stack.audience === 'withoutCompany';

async function open(name, {path, component}, params) {
  if (path.includes(':') && !params) {
    throw new Error(`Give ${name} its parameters in company.ts`);
  }
  launch(getPathFromState({routes: [{name, params}]}, {screens: {[name]: path}}).slice(1));
  await shown(component);
}

describe('for an admin', () => {
  let params;
  beforeAll(async () => {
    params = await fillCompany(network);
  });

  test.each(screensOf(stacks.filter(stack => !isForLoners(stack))))(
    '%s opens by its link',
    (name, entry) => open(name, entry, params[name]),
  );
});

describe('without a company', () => {
  beforeAll(async () => {
    await signInAs(network, 'learner@example.com');
    store.dispatch(account.actions.companySkipped());
    // Lets the choice reach the storage, from which the app starts.
    await new Promise(setImmediate);
  });

  test.each(screensOf(stacks.filter(isForLoners)))('%s opens by its link', (name, entry) =>
    open(name, entry),
  );
});
