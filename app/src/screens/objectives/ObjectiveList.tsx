import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {quarterOf, wholePercent} from '@workplace/core/objectives';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {ProgressBar} from 'components/ProgressBar';
import {Row} from 'components/Row';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {createObjective, useObjectives} from 'services/objectives';
import {useZone} from 'store';
import {space} from 'theme';
import {ObjectiveSheet} from './components/ObjectiveSheet';
import {QuarterSwitcher} from './components/QuarterSwitcher';
import {formatQuarter} from './formatQuarter';

export function ObjectiveList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const [period, setPeriod] = useState(() => quarterOf(dateAt(Date.now(), zone)));
  const [adding, setAdding] = useState(false);
  return (
    <ListScreen
      {...useObjectives(period)}
      title={t('objectives.title')}
      top={
        <View style={styles.period}>
          <QuarterSwitcher value={period} onChange={setPeriod} />
        </View>
      }
      add={{label: t('objectives.new'), onPress: () => setAdding(true)}}
      keyOf={objective => objective.id}
      empty={{
        icon: 'bullseye-arrow',
        title: t('objectives.empty', {period: formatQuarter(period)}),
        hint: t('objectives.emptyHint'),
      }}
      renderItem={({id, title, owner, progress}) => (
        <Row
          leading={<Avatar {...owner} />}
          title={title}
          detail={owner.name}
          onPress={() => screens.navigate('Objective', {id})}>
          <ProgressBar percent={wholePercent(progress)} />
        </Row>
      )}>
      {adding && (
        <ObjectiveSheet
          title={t('objectives.new')}
          initial={{title: '', period}}
          draft={`objective ${period}`}
          onSave={async (fields, id) => {
            const created = await createObjective({...fields, id});
            setPeriod(created.period);
            screens.navigate('Objective', {id});
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  period: {paddingVertical: space(2)},
});
