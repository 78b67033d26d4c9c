import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {useScreens} from 'lib/navigation';
import {useSetupSteps} from 'services/home';
import {colors} from 'theme';

const STEPS = [
  {name: 'rule', root: 'Rules', icon: 'numeric-1-circle-outline'},
  {name: 'invite', root: 'Members', icon: 'numeric-2-circle-outline'},
] as const;

/** Leads a new company's admin through what the rest depends on. It goes once both are done. */
export function SetupCard(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const done = useSetupSteps();
  if (!done || (done.rule && done.invite)) {
    return null;
  }
  return (
    <Card flush title={t('home.setup.title')}>
      {STEPS.map(({name, root, icon}) => (
        <Row
          key={name}
          leading={
            <Icon
              name={done[name] ? 'check-circle' : icon}
              size={28}
              color={done[name] ? colors.action : colors.accent}
            />
          }
          title={t(`home.setup.${name}`)}
          bold={!done[name]}
          detail={done[name] ? null : t(`home.setup.${name}Hint`)}
          trailing={
            done[name] ? (
              <Chip tone="good" label={t('common.done')} />
            ) : (
              <Icon name="chevron-right" />
            )
          }
          onPress={() => screens.navigate(root)}
        />
      ))}
    </Card>
  );
}
