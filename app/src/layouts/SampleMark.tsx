import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Text} from 'components/Text';
import {useInSample} from 'services/sample';
import {colors, space} from 'theme';

/** Under every header of the sample company, so that nobody takes it for their own. */
export function SampleMark(): ReactNode {
  const {t} = useTranslation();
  return (
    useInSample() && (
      <Text centered size="small" ink="info" style={styles.mark}>
        {t('sample.mark')}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: space(4),
    paddingVertical: space(1),
    backgroundColor: colors.tones.info.ground,
  },
});
