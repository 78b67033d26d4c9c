import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {followersOn} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {deleteRule, retireRule} from 'services/rules';
import {todayFor, versionOn} from '../words';
import type {RuleProps} from './WithRule';

/** A rule that has not started can be deleted. One with a past is retired, once nobody follows it. */
export function Removal({rule}: Pick<RuleProps, 'rule'>): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [asking, setAsking] = useState(false);
  const today = todayFor(rule);
  const {name, effectiveFrom} = versionOn(rule, today);
  const way = effectiveFrom > today ? 'delete' : 'retire';
  if (way === 'retire' && followersOn(rule.moves, today).length > 0) {
    return <Text ink="muted">{t('rules.removal.followed')}</Text>;
  }
  return (
    <>
      <Button
        danger={way === 'delete'}
        kind="outlined"
        icon={way === 'delete' ? 'delete-outline' : 'archive-outline'}
        label={t(`rules.removal.${way}.action`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger={way === 'delete'}
          title={t(`rules.removal.${way}.title`, {name})}
          message={t(`rules.removal.${way}.hint`)}
          confirmLabel={t(`rules.removal.${way}.action`)}
          onConfirm={async () => {
            await (way === 'delete' ? deleteRule : retireRule)(rule.id);
            showToast(t(`rules.removal.${way}.done`, {name}));
            screens.goBack();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
