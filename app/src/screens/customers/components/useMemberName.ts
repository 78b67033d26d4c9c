import {useMemo} from 'react';
import {useMembers} from 'services/members';

/** Whoever holds a customer is a current colleague, so the member list names them, offline too. */
export function useMemberName(): (userId: string | null) => string | undefined {
  const {data} = useMembers();
  return useMemo(() => {
    const names = new Map<string | null, string>(data?.map(member => [member.userId, member.name]));
    return userId => names.get(userId);
  }, [data]);
}
