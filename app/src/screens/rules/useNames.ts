import {useMemo} from 'react';
import {useMembers} from 'services/members';

/** Turns the ids of current members into their names. */
export function useNames(): (userIds: readonly string[]) => string[] {
  const {data} = useMembers();
  const names = useMemo(() => new Map(data?.map(member => [member.userId, member.name])), [data]);
  return userIds => userIds.flatMap(userId => names.get(userId) ?? []);
}
