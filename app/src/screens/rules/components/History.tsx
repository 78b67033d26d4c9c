import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  inForce,
  stateOfVersion,
  type RuleDetail,
  type RuleVersion,
  type VersionState,
} from '@workplace/core/attendance';
import {addDays} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDay, formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {withdrawVersion} from 'services/rules';
import {space, type Tone} from 'theme';
import {useNames} from '../useNames';
import {changesBetween, memberChanges, summaryOf, todayFor} from '../words';

const TONES: Record<VersionState, Tone> = {
  inForce: 'good',
  scheduled: 'warn',
  ended: 'neutral',
  replaced: 'neutral',
};

interface Props {
  rule: RuleDetail;
  version: RuleVersion;
}

function VersionRow({rule, version}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const namesOf = useNames();
  const [withdrawing, setWithdrawing] = useState(false);
  const state = stateOfVersion(rule.versions, version, todayFor(rule));
  // What it changes is measured against the settings of the day before.
  const previous = inForce(rule.versions, addDays(version.effectiveFrom, -1));
  const moved = (joins: boolean): string[] =>
    namesOf(
      rule.moves
        .filter(move => move.revision === version.revision && move.joins === joins)
        .map(move => move.userId),
    );
  const lines = [
    ...(previous ? changesBetween(previous, version) : [summaryOf(version)]),
    ...memberChanges(moved(true), moved(false)),
  ];
  const changes = (lines.length > 0 ? lines : [t('rules.history.same')]).map(line => (
    <Text key={line}>{line}</Text>
  ));
  const date = formatDay(version.effectiveFrom);
  return (
    <Row
      title={t('rules.history.from', {date, number: version.number})}
      actions={
        state === 'scheduled' && (
          <IconButton
            icon="pencil-outline"
            label={t('rules.history.edit', {date})}
            onPress={() => screens.navigate('ChangeRule', {ruleId: rule.id, versionId: version.id})}
          />
        )
      }>
      <Stack row>
        <Chip tone={TONES[state]} label={t(`rules.history.states.${state}`)} />
      </Stack>
      {changes}
      <Text size="small" ink="muted">
        {t('rules.history.saved', {
          name: rule.authors.find(author => author.id === version.createdBy)?.name,
          at: formatMoment(version.createdAt, rule.timeZone),
        })}
      </Text>
      {state === 'scheduled' && previous && (
        <Stack row style={styles.withdraw}>
          <Button
            danger
            kind="outlined"
            label={t('rules.history.withdraw')}
            onPress={() => setWithdrawing(true)}
          />
        </Stack>
      )}
      {withdrawing && (
        <ConfirmSheet
          danger
          title={t('rules.history.withdrawTitle', {date})}
          message={t('rules.history.withdrawHint')}
          confirmLabel={t('rules.history.withdraw')}
          onConfirm={async () => {
            await withdrawVersion(rule.id, version.id);
            showToast(t('rules.history.withdrawn', {date}));
          }}
          onClose={() => setWithdrawing(false)}>
          {changes}
        </ConfirmSheet>
      )}
    </Row>
  );
}

/** Every version, the latest effective date first, each with how it differs from the one before. */
export function History({rule}: {rule: RuleDetail}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card flush title={t('rules.history.title')}>
      {rule.versions
        .map(version => <VersionRow key={version.id} rule={rule} version={version} />)
        .reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({
  withdraw: {marginTop: space(2)},
});
