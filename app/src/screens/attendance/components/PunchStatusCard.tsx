import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {currentDay} from '@workplace/core/attendance';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {useScreens} from 'lib/navigation';
import {useNow} from 'lib/useNow';
import {useOwnBook} from 'services/attendance/ledger';
import {DayChips} from './DayChips';

/** Today's status for Home, one tap from Check-in. */
export function PunchStatusCard(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {data: book} = useOwnBook();
  const now = useNow();
  return (
    <Card>
      {book && <DayChips day={currentDay(book.rulebook, book.facts, now)} />}
      <Button label={t('punching.title')} onPress={() => screens.navigate('CheckIn')} />
    </Card>
  );
}
