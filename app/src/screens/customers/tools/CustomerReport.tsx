import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {date} from '@workplace/core';
import {addDays, dateAt, weekRange} from '@workplace/core/time';
import {Awaiting} from 'components/Awaiting';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDate} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useOpenedReport} from 'services/customerTools';
import {useZone} from 'store';
import {FiguresCard} from './components/FiguresCard';
import {GrowingList} from './components/GrowingList';
import {MemberFiguresRow} from './components/MemberFiguresRow';
import {ReportWeekday} from './components/ReportWeekday';

export function CustomerReport({route}: ScreenProps<'CustomerReport'>): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const [{from, to}, setWeek] = useState(() =>
    weekRange(date.safeParse(route.params?.week).data ?? dateAt(Date.now(), zone)),
  );
  const query = useOpenedReport(from);
  const {own, company} = query.data ?? {};
  return (
    <Screen title={t('customerTools.report.title')} query={query}>
      <PeriodSwitcher
        label={`${formatDate(from)} – ${formatDate(to)}`}
        onStep={step => setWeek(weekRange(addDays(from, 7 * step)))}
      />
      {company && company.members.length > 0 && (
        <>
          <FiguresCard title={t('customerTools.report.company')} figures={company.total} />
          <GrowingList
            title={t('customerTools.report.byMember')}
            items={company.members}
            atFirst={10}
            renderItem={figures => (
              <MemberFiguresRow key={figures.member?.id ?? ''} figures={figures} />
            )}
          />
        </>
      )}
      {own ? (
        <FiguresCard title={t('customerTools.report.own')} figures={own} />
      ) : (
        <Awaiting query={query} />
      )}
      <ReportWeekday />
      {own && (
        <Text size="small" ink="muted">
          {t('customerTools.report.key')}
        </Text>
      )}
    </Screen>
  );
}
