import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AGENDA_SECTIONS, type AgendaEntry, type AgendaSection} from '@workplace/core/home';
import {Chip} from 'components/Chip';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {useAgenda} from 'services/home';
import {space} from 'theme';
import {ReminderRow} from './components/ReminderRow';

interface Heading {
  section: AgendaSection;
  count: number;
}

function withHeadings(entries: readonly AgendaEntry[]): (Heading | AgendaEntry)[] {
  return AGENDA_SECTIONS.flatMap(section => {
    const own = entries.filter(entry => entry.section === section);
    return own.length > 0 ? [{section, count: own.length}, ...own] : [];
  });
}

export function Todo(): ReactNode {
  const {t} = useTranslation();
  const {entries, query} = useAgenda();
  const lines = useMemo(() => entries && withHeadings(entries), [entries]);
  return (
    <ListScreen
      title={t('home.todo.title')}
      query={query}
      items={lines}
      keyOf={line => ('count' in line ? line.section : `${line.kind}:${line.id}`)}
      renderItem={line =>
        'count' in line ? (
          <Stack row style={styles.heading}>
            <Text role="heading" bold size="medium">
              {t(`home.todo.${line.section}`)}
            </Text>
            <Chip
              tone={line.section === 'overdue' ? 'bad' : 'neutral'}
              label={String(line.count)}
            />
          </Stack>
        ) : (
          <ReminderRow withKind entry={line} />
        )
      }
      empty={{
        icon: 'check-circle-outline',
        title: t('home.todo.empty'),
        hint: t('home.nothingHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: space(4), paddingTop: space(4), paddingBottom: space(2)},
});
