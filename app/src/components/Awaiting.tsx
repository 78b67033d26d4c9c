import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {messageOf} from 'lib/failure';
import {space} from 'theme';
import {EmptyState} from './EmptyState';

/** The part of a react-query result that frames and placeholders need. */
export interface Fetching {
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Stands where a query's data will be: a spinner, or what went wrong with Retry. */
export function Awaiting({query}: {query?: Fetching}): ReactNode {
  const {t} = useTranslation();
  if (!query?.error || query.isFetching) {
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.cannotLoad')}
      hint={messageOf(query.error)}
      action={{label: t('common.retry'), onPress: () => query.refetch()}}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: space(10)},
});
