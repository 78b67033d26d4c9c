import type {AppArea} from 'layouts/area';
import {ReportReminders} from 'services/reports';
import {ReportDetail} from '../ReportDetail';
import {ReportForm} from '../ReportForm';
import {ReportList} from '../ReportList';

declare module 'lib/navigation' {
  interface ScreenParams {
    Reports: undefined;
    WriteReport: {type?: string; date?: string} | undefined;
    Report: {id: string};
  }
}

export const reports: AppArea = {
  stacks: [
    {
      root: 'Reports',
      label: 'reports.title',
      icon: 'file-document-edit-outline',
      group: 'work',
      audience: 'members',
      screens: {
        Reports: {component: ReportList, path: 'reports'},
        WriteReport: {component: ReportForm, path: 'reports/write'},
        Report: {component: ReportDetail, path: 'reports/:id'},
      },
    },
  ],
  Background: ReportReminders,
};
