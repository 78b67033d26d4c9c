import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Scope} from '@workplace/core/customers';
import {addDays, dateAt, MAX_RANGE_DAYS} from '@workplace/core/time';
import {ExportSheet} from 'components/ExportSheet';
import type {IconButtonProps} from 'components/IconButton';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {useScreens} from 'lib/navigation';
import {useMe, useZone} from 'store';
import {space} from 'theme';

const EXPORT_NOTES = {admin: 'forAdmin', member: 'forMember', none: 'alone'} as const;

function CustomerExport({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {role} = useMe();
  const to = dateAt(Date.now(), useZone());
  return (
    <ExportSheet
      kinds={[{value: 'customers', label: t('customers.title')}]}
      range={{from: addDays(to, 1 - MAX_RANGE_DAYS), to}}
      note={t(`customerTools.export.${EXPORT_NOTES[role ?? 'none']}`)}
      onClose={onClose}
    />
  );
}

/** The customer list's header buttons, and the sheet that they have open. New customers go to `scope`. */
export function useToolActions(scope: Scope): {actions: IconButtonProps[]; sheet: ReactNode} {
  const {t} = useTranslation();
  const screens = useScreens();
  const [open, setOpen] = useState<'menu' | 'export'>();
  const close = (): void => setOpen(undefined);

  const menu = (
    <Sheet title={t('customerTools.more')} onClose={close}>
      <View style={styles.rows}>
        <Row
          icon="file-chart-outline"
          title={t('customerTools.report.title')}
          detail={t('customerTools.report.summary')}
          onPress={() => {
            close();
            screens.navigate('CustomerReport');
          }}
        />
        <Row
          icon="file-import-outline"
          title={t('customerTools.import.title')}
          detail={t('customerTools.import.summary')}
          onPress={() => {
            close();
            screens.navigate('ImportCustomers', {scope});
          }}
        />
        <Row
          icon="email-arrow-right-outline"
          title={t('common.export.title')}
          detail={t('customerTools.export.summary')}
          onPress={() => setOpen('export')}
        />
      </View>
    </Sheet>
  );

  return {
    actions: [
      {
        icon: 'credit-card-scan-outline',
        label: t('customerTools.scan.title'),
        onPress: () => screens.navigate('ScanCard', {scope}),
      },
      {icon: 'dots-vertical', label: t('customerTools.more'), onPress: () => setOpen('menu')},
    ],
    sheet: open === 'export' ? <CustomerExport onClose={close} /> : open && menu,
  };
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -space(4)},
});
