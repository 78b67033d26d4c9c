import type {AppArea} from 'layouts/area';
import {queuedCustomerWrites} from 'services/customers';
import {FollowUpNotices} from '../components/FollowUpNotices';
import {CustomerDetail} from '../CustomerDetail';
import {CustomerForm, type CustomerFormParams} from '../CustomerForm';
import {CustomerList} from '../CustomerList';
import {toolScreens} from '../tools/screens';

declare module 'lib/navigation' {
  interface ScreenParams {
    Customers: undefined;
    Customer: {id: string};
    CustomerForm: CustomerFormParams | undefined;
  }
}

export const customers: AppArea = {
  stacks: [
    {
      root: 'Customers',
      label: 'customers.title',
      icon: 'card-account-phone-outline',
      group: 'work',
      audience: 'everyone',
      screens: {
        Customers: {component: CustomerList, path: 'customers'},
        CustomerForm: {component: CustomerForm, path: 'customers/form'},
        Customer: {component: CustomerDetail, path: 'customers/:id'},
        ...toolScreens,
      },
    },
  ],
  queued: queuedCustomerWrites,
  Background: FollowUpNotices,
};
