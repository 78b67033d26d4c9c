import type {Scope} from '@workplace/core/customers';
import type {ScreenTable} from 'layouts/area';
import {CustomerReport} from './CustomerReport';
import {ImportCustomers} from './ImportCustomers';
import {ScanCard} from './ScanCard';

declare module 'lib/navigation' {
  interface ScreenParams {
    ScanCard: {scope?: Scope} | undefined;
    ImportCustomers: {scope?: Scope} | undefined;
    /** Any date of the week to show. */
    CustomerReport: {week?: string} | undefined;
  }
}

export const toolScreens: ScreenTable = {
  ScanCard: {component: ScanCard, path: 'customers/scan'},
  ImportCustomers: {component: ImportCustomers, path: 'customers/import'},
  CustomerReport: {component: CustomerReport, path: 'customers/report'},
};
