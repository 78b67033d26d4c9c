import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {METHODS} from '@workplace/core/customers';
import {followUpCount, type Figures} from '@workplace/core/customers/tools';
import {Card} from 'components/Card';
import {Stack} from 'components/Stack';
import {Text, type Ink} from 'components/Text';
import {colors, radius, space} from 'theme';

function Figure({
  label,
  value,
  ink,
}: {
  label: string;
  value: string | number;
  ink?: Ink;
}): ReactNode {
  return (
    <Stack grow gap={0} accessible role="group" aria-label={`${label}: ${value}`}>
      <Text bold centered size="title" ink={ink}>
        {value}
      </Text>
      <Text centered size="small" ink="muted">
        {label}
      </Text>
    </Stack>
  );
}

function MethodBars({followUps}: Pick<Figures, 'followUps'>): ReactNode {
  const {t} = useTranslation();
  const most = Math.max(...Object.values(followUps));
  return METHODS.map(method => (
    <Stack key={method} row>
      <Text style={styles.method}>{t(`customers.methods.${method}`)}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${(100 * followUps[method]) / most}%`}]} />
      </View>
      <Text bold style={styles.count}>
        {followUps[method]}
      </Text>
    </Stack>
  ));
}

export function FiguresCard({title, figures}: {title: string; figures: Figures}): ReactNode {
  const {t} = useTranslation();
  const {newCustomers, onTime, late, active, overdue, cold} = figures;
  const total = followUpCount(figures);
  const due = onTime + late;
  return (
    <Card title={title}>
      <Stack row style={styles.figures}>
        <Figure label={t('customerTools.report.newCustomers')} value={newCustomers} />
        <Figure label={t('customerTools.report.followUps')} value={total} />
        <Figure
          label={t('customerTools.report.onTime')}
          value={due > 0 ? t('customerTools.report.outOf', {onTime, due}) : '–'}
        />
      </Stack>
      {total > 0 && <MethodBars followUps={figures.followUps} />}
      <Text size="small" ink="muted" style={styles.now}>
        {t('customerTools.report.now')}
      </Text>
      <Stack row style={styles.figures}>
        <Figure label={t('customerTools.report.active')} value={active} />
        <Figure
          label={t('customerTools.report.overdue')}
          value={overdue}
          ink={overdue ? 'bad' : 'text'}
        />
        <Figure label={t('customers.filters.cold')} value={cold} ink={cold ? 'info' : 'text'} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-start'},
  method: {width: space(18)},
  track: {flex: 1, borderRadius: radius.small, backgroundColor: colors.ground},
  bar: {height: space(2.5), borderRadius: radius.small, backgroundColor: colors.header},
  count: {minWidth: space(7), textAlign: 'right'},
  now: {paddingTop: space(3), borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line},
});
