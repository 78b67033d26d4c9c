import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colors, radius, space} from 'theme';
import {IconButton} from './IconButton';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  label: string;
  onStep(step: -1 | 1): void;
}

export function PeriodSwitcher({label, onStep}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack row style={styles.switcher}>
      <IconButton icon="chevron-left" label={t('common.previous')} onPress={() => onStep(-1)} />
      <Text bold centered size="medium" ink="warn" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton icon="chevron-right" label={t('common.next')} onPress={() => onStep(1)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  switcher: {justifyContent: 'center'},
  label: {
    minWidth: space(40),
    overflow: 'hidden',
    paddingHorizontal: space(4),
    paddingVertical: space(1.5),
    borderRadius: radius.large * 2,
    backgroundColor: colors.tones.warn.ground,
  },
});
