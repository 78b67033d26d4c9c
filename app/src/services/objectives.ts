import type {InputOf} from '@workplace/core';
import {objectivesApi, type Objective, type ObjectiveDetail} from '@workplace/core/objectives';
import {orListed, type Shown} from './api/listed';
import {usePages, useReply, write, type Pages} from './api/queries';

type Body<Name extends 'create' | 'update' | 'addKeyResult' | 'checkIn'> = InputOf<
  (typeof objectivesApi)[Name]
>['body'];

export const useObjectives = (period: string): Pages<Objective> =>
  usePages('objective', objectivesApi.list, {query: {period}}, {stored: true});

/** A row has no check-ins, and one that release 0.1.0 stored has no key results either. */
const withCheckIns = (row: Objective, older?: ObjectiveDetail): ObjectiveDetail | undefined =>
  row.keyResults && {
    ...row,
    keyResults: row.keyResults.map(one => ({
      ...one,
      updates: older?.keyResults.find(({id}) => id === one.id)?.updates ?? [],
    })),
  };

export const useObjective = (id: string): Shown<ObjectiveDetail> =>
  orListed(
    'objective',
    id,
    useReply('objective', objectivesApi.show, {params: {id}}, {stored: true}),
    withCheckIns,
  );

export const createObjective = (body: Body<'create'>): Promise<ObjectiveDetail> =>
  write('objective', objectivesApi.create, {body});

export const updateObjective = (id: string, body: Body<'update'>): Promise<unknown> =>
  write('objective', objectivesApi.update, {params: {id}, body});

export const removeObjective = (id: string): Promise<unknown> =>
  write('objective', objectivesApi.remove, {params: {id}});

export const addKeyResult = (objectiveId: string, body: Body<'addKeyResult'>): Promise<unknown> =>
  write('objective', objectivesApi.addKeyResult, {params: {id: objectiveId}, body});

export const renameKeyResult = (id: string, title: string): Promise<unknown> =>
  write('objective', objectivesApi.renameKeyResult, {params: {id}, body: {title}});

export const removeKeyResult = (id: string): Promise<unknown> =>
  write('objective', objectivesApi.removeKeyResult, {params: {id}});

export const checkIn = (keyResultId: string, body: Body<'checkIn'>): Promise<unknown> =>
  write('objective', objectivesApi.checkIn, {params: {id: keyResultId}, body});
