import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {InputOf} from '@workplace/core';
import {companiesApi, type Member} from '@workplace/core/companies';
import {useMe} from 'store';
import {reloadMe} from './accounts';
import {fetchAll, STORED, usePages, write, type ItemOf, type Pages} from './api/queries';

/** Everyone in the user's company, by name. Empty without a company. */
export function useMembers(): UseQueryResult<Member[]> {
  const {company} = useMe();
  return useQuery({
    queryKey: ['member', 'all'],
    queryFn: () => (company ? fetchAll(companiesApi.members, {query: {}}) : []),
    ...STORED,
  });
}

export async function createCompany(
  body: InputOf<typeof companiesApi.create>['body'],
): Promise<void> {
  await write('member', companiesApi.create, {body});
  await reloadMe();
}

export async function joinCompany(inviteCode: string): Promise<void> {
  await write('member', companiesApi.join, {body: {inviteCode}});
  await reloadMe();
}

export const renewInviteCode = (): Promise<unknown> =>
  write('member', companiesApi.renewInviteCode, {});

export const updateMember = (
  userId: string,
  body: InputOf<typeof companiesApi.updateMember>['body'],
): Promise<Member> => write('member', companiesApi.updateMember, {params: {userId}, body});

export const removeMember = (userId: string): Promise<unknown> =>
  write('member', companiesApi.removeMember, {params: {userId}});

export const abandonCompany = (id: string): Promise<unknown> =>
  write('member', companiesApi.abandon, {params: {id}});

export const useRemovedPeople = (enabled = true): Pages<ItemOf<typeof companiesApi.removed>> =>
  usePages('member', companiesApi.removed, {query: {}}, {enabled});

export const readmit = (userId: string): Promise<unknown> =>
  write('member', companiesApi.readmit, {params: {userId}});
