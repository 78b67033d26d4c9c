import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconDisc} from 'components/IconDisc';
import {Row} from 'components/Row';
import {useScreens} from 'lib/navigation';
import {useCards} from 'services/learning';

/** For someone without a company: the newest book of the digest and the newest of the academy. */
export function ReadingCard(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const newest = [
    {icon: 'book-open-page-variant-outline', item: useCards('digest').items?.[0]},
    {icon: 'school-outline', item: useCards('academy').items?.[0]},
  ] as const;
  return newest.some(({item}) => item) ? (
    <Card flush title={t('home.reading')}>
      {newest.map(
        ({icon, item}) =>
          item && (
            <Row
              key={item.id}
              leading={<IconDisc icon={icon} />}
              title={item.title}
              detail={item.summary}
              trailing={<Icon name="chevron-right" />}
              onPress={() => screens.navigate('LearningItem', {id: item.id})}
            />
          ),
      )}
    </Card>
  ) : null;
}
