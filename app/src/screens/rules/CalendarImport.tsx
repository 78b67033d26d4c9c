import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {datesToImport, type CalendarPreview, type ImportEntry} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Notice} from 'components/Notice';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {Screen} from 'layouts/Screen';
import {isRefusal} from 'lib/failure';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {chooseCalendarFile, setDates, useCalendarPreview} from 'services/rules';
import {space} from 'theme';
import {ImportRow} from './calendar/ImportRow';
import {nameList} from './words';

function Remarks({repeatsOver, cancelledCount, unusable}: CalendarPreview): ReactNode {
  const {t} = useTranslation();
  const names = nameList(unusable.map(name => name || t('rules.import.unnamed')));
  const years = repeatsOver && {from: repeatsOver.from.slice(0, 4), to: repeatsOver.to.slice(0, 4)};
  return (
    <>
      {years && <Notice text={t('rules.import.repeats', years)} />}
      {cancelledCount > 0 && <Notice text={t('rules.import.cancelled', {count: cancelledCount})} />}
      {names ? <Notice tone="warn" text={t('rules.import.unusable', {names})} /> : null}
    </>
  );
}

interface Props {
  ruleId: string;
  file: string;
  onChoose(): void;
}

function Entries({ruleId, file, onChoose}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const query = useCalendarPreview(ruleId, file);
  const [choices, setChoices] = useState<Record<number, Pick<ImportEntry, 'kind'>>>({});
  const entries = query.data?.entries.map((entry, index) => ({...entry, ...choices[index], index}));
  const dates = datesToImport(entries ?? []);
  const workdays = dates.filter(entry => entry.kind === 'workday').length;

  const saving = useAction(async () => {
    await setDates(ruleId, dates);
    showToast(t('rules.import.done', {count: dates.length}));
    screens.goBack();
  });
  const another = {label: t('rules.import.another'), onPress: onChoose};
  const leaveAllOut = (): void =>
    setChoices(Object.fromEntries((entries ?? []).map(({index}) => [index, {kind: null}])));

  if (isRefusal(query.error)) {
    return (
      <Screen title={t('rules.import.title')}>
        <EmptyState
          icon="calendar-alert"
          title={t('rules.import.refused')}
          hint={query.error.message}
          action={another}
        />
      </Screen>
    );
  }
  const any = Boolean(entries?.length);
  return (
    <ListScreen
      title={t('rules.import.title')}
      query={query}
      items={entries}
      keyOf={entry => String(entry.index)}
      renderItem={entry => (
        <ImportRow
          entry={entry}
          onChange={kind => setChoices(chosen => ({...chosen, [entry.index]: {kind}}))}
        />
      )}
      header={
        <Stack style={styles.header}>
          {any && <Text ink="muted">{t('rules.import.hint')}</Text>}
          {query.data && <Remarks {...query.data} />}
          {any && (
            <Stack row wrap>
              <Button kind="plain" label={t('rules.import.leaveAllOut')} onPress={leaveAllOut} />
              <Button
                kind="plain"
                label={t('rules.import.asProposed')}
                onPress={() => setChoices({})}
              />
            </Stack>
          )}
        </Stack>
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: t('rules.import.empty'),
        hint: t('rules.import.emptyHint'),
        action: another,
      }}
      footer={
        any && (
          <>
            <Text centered ink="muted" aria-live="polite">
              {t('rules.import.tally', {holidays: dates.length - workdays, workdays})}
            </Text>
            <Button
              label={t('rules.import.save', {count: dates.length})}
              disabled={dates.length === 0}
              busy={saving.busy}
              onPress={saving.run}
            />
          </>
        )
      }
    />
  );
}

export function CalendarImport({route, navigation}: ScreenProps<'CalendarImport'>): ReactNode {
  const {t} = useTranslation();
  const {ruleId, file} = route.params;
  const choosing = useAction(async () => {
    const other = await chooseCalendarFile();
    return other && navigation.setParams({file: other});
  });
  return file ? (
    <Entries key={file} ruleId={ruleId} file={file} onChoose={choosing.run} />
  ) : (
    <Screen title={t('rules.import.title')}>
      <EmptyState
        icon="calendar-import"
        title={t('rules.import.noFile')}
        action={{label: t('rules.import.choose'), onPress: choosing.run}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space(3), paddingTop: space(3), paddingBottom: space(1)},
});
