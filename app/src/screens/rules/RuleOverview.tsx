import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sitesOf, versionAfter} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Detail} from 'components/Detail';
import {Icon} from 'components/Icon';
import {PlaceMap} from 'components/map/PlaceMap';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {Screen} from 'layouts/Screen';
import {formatDay} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {restoreRule} from 'services/rules';
import {calendarOf} from './calendar/entries';
import {Followers} from './components/Followers';
import {History} from './components/History';
import {Removal} from './components/Removal';
import {WithRule, type RuleProps} from './components/WithRule';
import {ASPECTS, aspectsOf, todayFor, versionOn} from './words';

function Overview({rule, rules, query}: RuleProps): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const today = todayFor(rule);
  const version = versionOn(rule, today);
  const next = versionAfter(rule.versions, today);
  const aspects = aspectsOf(version);
  const sites = sitesOf(version);
  const upcoming = calendarOf(rule, rules).find(entry => entry.date >= today);
  const restore = useAction(() => restoreRule(rule.id));
  return (
    <Screen
      title={version.name}
      query={query}
      footer={
        rule.retired ? (
          <Button label={t('rules.removal.restore')} busy={restore.busy} onPress={restore.run} />
        ) : (
          <Button
            label={t('rules.change')}
            onPress={() => screens.navigate('ChangeRule', {ruleId: rule.id})}
          />
        )
      }>
      {rule.retired && <Notice icon="archive-outline" text={t('rules.removal.isRetired')} />}
      {next && (
        <Notice
          icon="calendar-arrow-right"
          text={t(next === version ? 'rules.overview.starts' : 'rules.overview.changes', {
            date: formatDay(next.effectiveFrom),
          })}
        />
      )}
      <Card flush>
        <Row
          icon="calendar-star"
          title={t('rules.calendar.entry')}
          detail={
            upcoming
              ? t('rules.calendar.next', {
                  date: formatDay(upcoming.date),
                  name: upcoming.name || t(`rules.calendar.kinds.${upcoming.kind}`),
                })
              : t('rules.calendar.noneAhead')
          }
          trailing={<Icon name="chevron-right" size={24} />}
          onPress={() => screens.navigate('RuleCalendar', {ruleId: rule.id})}
        />
      </Card>
      <Card
        title={aspects.mode ?? undefined}
        aside={rule.isDefault && <Chip tone="info" label={t('rules.default')} />}>
        {ASPECTS.filter(aspect => aspect !== 'name' && aspect !== 'mode').map(aspect => (
          <Detail key={aspect} label={t(`rules.aspects.${aspect}`)} value={aspects[aspect]} />
        ))}
        {sites.length > 0 && <PlaceMap sites={sites} />}
      </Card>
      {!rule.retired && <Followers rule={rule} />}
      <History rule={rule} />
      {!rule.isDefault && !rule.retired && <Removal rule={rule} />}
    </Screen>
  );
}

export function RuleOverview({route}: ScreenProps<'Rule'>): ReactNode {
  return <WithRule ruleId={route.params.ruleId}>{found => <Overview {...found} />}</WithRule>;
}
