import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from 'components/Card';
import {IconDisc} from 'components/IconDisc';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {useMenu} from 'layouts/area';
import {useWide} from 'lib/useWide';
import {radius, space} from 'theme';

/** The drawer's entries for this user, one tap away. */
export function Shortcuts(): ReactNode {
  const {t} = useTranslation();
  const {stacks, openStack} = useMenu();
  const wide = useWide();
  const shown = stacks.filter(
    ({root, group, onlyWithCount}) => root !== 'Home' && group !== 'foot' && !onlyWithCount,
  );
  return (
    <Card flush title={t('home.shortcuts')}>
      <View style={styles.grid}>
        {shown.map(({root, icon, label}) => (
          <Tap
            key={root}
            role="link"
            onPress={() => openStack(root)}
            style={[styles.tile, wide && styles.narrowTile]}>
            <IconDisc icon={icon} size={44} />
            <Text centered size="small">
              {t(label)}
            </Text>
          </Tap>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space(1),
    paddingBottom: space(2),
  },
  tile: {
    width: '33.33%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space(1),
    paddingHorizontal: space(1),
    paddingVertical: space(2),
    borderRadius: radius.large,
  },
  narrowTile: {width: '25%'},
});
