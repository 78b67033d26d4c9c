import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, space, type Tone} from 'theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

const ICONS: Record<Tone, IconName> = {
  good: 'check-circle-outline',
  warn: 'alert-outline',
  bad: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A sentence that the user should not miss. */
export function Notice({text, tone = 'info', icon = ICONS[tone], action}: Props): ReactNode {
  return (
    <Stack gap={1} style={[styles.notice, {backgroundColor: colors.tones[tone].ground}]}>
      <Stack row>
        <Icon name={icon} color={colors.tones[tone].ink} />
        <Text ink={tone}>{text}</Text>
      </Stack>
      {action && (
        <Stack row style={styles.action}>
          <Button kind="plain" {...action} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: {padding: space(3), borderRadius: radius.large},
  action: {justifyContent: 'flex-end', marginBottom: -space(2)},
});
