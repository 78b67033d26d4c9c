import type {ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PlaceMap} from 'components/map/PlaceMap';
import {Screen} from 'layouts/Screen';
import {usePosition} from 'services/position';

export function CheckIn(): ReactNode {
  const {t} = useTranslation();
  const {fix} = usePosition(useIsFocused());
  return (
    <Screen title={t('punching.title')}>
      <PlaceMap sites={[]} position={fix} />
    </Screen>
  );
}
