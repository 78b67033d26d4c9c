import type {AppArea} from 'layouts/area';
import {useStore} from 'store';
import {CompanyChoice} from '../CompanyChoice';
import {Outbox} from '../Outbox';

declare module 'lib/navigation' {
  interface ScreenParams {
    CompanyChoice: undefined;
    Outbox: undefined;
  }
}

const useQueueLength = (): number => useStore(state => state.queue.length);

export const account: AppArea = {
  stacks: [
    {
      root: 'Outbox',
      label: 'common.queue.title',
      icon: 'cloud-upload-outline',
      group: 'top',
      audience: 'everyone',
      useCount: useQueueLength,
      onlyWithCount: true,
      screens: {Outbox: {component: Outbox, path: 'outbox'}},
    },
    {
      root: 'CompanyChoice',
      label: 'account.findCompany',
      icon: 'domain-plus',
      group: 'company',
      audience: 'withoutCompany',
      screens: {CompanyChoice: {component: CompanyChoice, path: 'company'}},
    },
  ],
};
