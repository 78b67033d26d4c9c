import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from 'theme';
import {Icon, type IconName} from '../Icon';
import {Tap} from '../Tap';
import {Text} from '../Text';
import {box} from './FieldFrame';

interface Props {
  label: string;
  /** The chosen value in words. */
  shown: string | null | undefined;
  icon?: IconName;
  faulty?: boolean;
  onPress(): void;
}

/** The box of a field whose value is picked rather than typed. */
export function Opener({label, shown, icon = 'chevron-down', faulty, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const words = shown || t('common.choose');
  return (
    <Tap
      aria-label={`${label}: ${words}`}
      aria-haspopup="dialog"
      onPress={onPress}
      style={[box.plain, styles.opener, faulty && box.faulty]}>
      <Text size="medium" ink={shown ? 'text' : 'muted'} numberOfLines={2} style={styles.words}>
        {words}
      </Text>
      <Icon name={icon} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  opener: {flexDirection: 'row', alignItems: 'center', gap: space(2), paddingVertical: space(1.5)},
  words: {flex: 1},
});
