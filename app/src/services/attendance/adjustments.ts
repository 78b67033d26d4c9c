import type {InputOf} from '@workplace/core';
import {attendanceApi} from '@workplace/core/attendance';
import {write} from 'services/api/queries';

export const addPunch = (body: InputOf<typeof attendanceApi.addPunch>['body']): Promise<unknown> =>
  write('attendance', attendanceApi.addPunch, {body});

export const adjustDay = (body: InputOf<typeof attendanceApi.adjust>['body']): Promise<unknown> =>
  write('attendance', attendanceApi.adjust, {body});

export const undoAdjustment = (id: string, reason: string): Promise<unknown> =>
  write('attendance', attendanceApi.undoAdjustment, {params: {id}, body: {reason}});
