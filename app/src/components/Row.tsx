import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from 'theme';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';
import {Tap} from './Tap';
import {Text} from './Text';

interface Props {
  title: string;
  /** Titles are bold unless this is false, as for something already read. */
  bold?: boolean;
  /** Shows all of a long title, and lets it be copied. */
  whole?: boolean;
  detail?: string | null;
  /** In orange, under the detail. */
  date?: string | null;
  icon?: IconName;
  /** Usually an `Avatar`. */
  leading?: ReactNode;
  /** Usually a `Chip`. Nothing that can be tapped. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the part that `onPress` covers. */
  actions?: ReactNode;
  onPress?(): unknown;
  /** More lines under the title. */
  children?: ReactNode;
}

export function Row({
  title,
  bold = true,
  whole,
  detail,
  date,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  children,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} /> : leading}
      <Stack grow gap={0.5}>
        <Text bold={bold} size="medium" selectable={whole} numberOfLines={whole ? undefined : 2}>
          {title}
        </Text>
        {detail ? (
          <Text ink="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {date ? <Text ink="accent">{date}</Text> : null}
        {children}
      </Stack>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.content}>
          {content}
        </Tap>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  trailing: {maxWidth: '45%'},
});
