import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import type {Fetching} from 'components/Awaiting';
import {useAction} from 'lib/useAction';
import {sendQueue} from 'services/queue/courier';
import {colors} from 'theme';

export function usePullToRefresh(
  query: Fetching | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const refresh = useAction(() => Promise.all([sendQueue(), query?.refetch()]));
  return (
    query && (
      <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} colors={[colors.action]} />
    )
  );
}
