import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  followersOn,
  versionAfter,
  type RuleDetail,
  type RulePreset,
} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDay} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useRules} from 'services/rules';
import {PresetRows} from './components/PresetRows';
import {summaryOf, todayFor, versionOn} from './words';

function RuleRow({rule}: {rule: RuleDetail}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const today = todayFor(rule);
  const version = versionOn(rule, today);
  const next = versionAfter(rule.versions, today);
  const count = followersOn(rule.moves, today).length;
  const coming = next === version ? 'rules.list.starts' : 'rules.list.changes';
  return (
    <Row
      title={version.name}
      detail={summaryOf(version)}
      date={next && t(coming, {date: formatDay(next.effectiveFrom)})}
      trailing={
        rule.retired ? (
          <Chip icon="archive-outline" label={t('rules.list.retired')} />
        ) : rule.isDefault ? (
          <Chip tone="info" label={t('rules.default')} />
        ) : (
          <Chip label={t('rules.people', {count})} />
        )
      }
      onPress={() => screens.navigate('Rule', {ruleId: rule.id})}
    />
  );
}

const inListOrder = (a: RuleDetail, b: RuleDetail): number =>
  Number(b.isDefault) - Number(a.isDefault) || versionOn(a).name.localeCompare(versionOn(b).name);

export function RuleList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const query = useRules();
  const [adding, setAdding] = useState(false);
  const [withRetired, setWithRetired] = useState(false);
  const all = query.data && [...query.data.items].sort(inListOrder);
  const rules = all?.filter(rule => !rule.retired);
  const retired = all?.filter(rule => rule.retired) ?? [];
  const hasDefault = Boolean(rules?.some(rule => rule.isDefault));
  const start = (preset: RulePreset): void => {
    setAdding(false);
    screens.navigate('NewRule', {preset});
  };
  return (
    <Screen
      title={t('rules.title')}
      query={query}
      add={hasDefault && {label: t('rules.list.add'), onPress: () => setAdding(true)}}>
      {rules && (
        <>
          {!hasDefault && (
            <>
              <Card title={t('rules.list.first')}>
                <Text ink="muted">{t('rules.list.firstHint')}</Text>
              </Card>
              <PresetRows onPick={start} />
            </>
          )}
          {rules.length > 0 && (
            <Card flush>
              {rules.map(rule => (
                <RuleRow key={rule.id} rule={rule} />
              ))}
            </Card>
          )}
          {hasDefault && <Text ink="muted">{t('rules.list.hint')}</Text>}
          {retired.length > 0 &&
            (withRetired ? (
              <Card flush>
                {retired.map(rule => (
                  <RuleRow key={rule.id} rule={rule} />
                ))}
              </Card>
            ) : (
              <Button
                kind="plain"
                label={t('rules.list.showRetired', {count: retired.length})}
                onPress={() => setWithRetired(true)}
              />
            ))}
          {adding && (
            <Sheet title={t('rules.list.startFrom')} onClose={() => setAdding(false)}>
              <PresetRows onPick={start} />
            </Sheet>
          )}
        </>
      )}
    </Screen>
  );
}
