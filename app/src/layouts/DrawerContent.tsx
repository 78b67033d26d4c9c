import {Fragment, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {inkColor, Text} from 'components/Text';
import {useMe} from 'store';
import {colors, space} from 'theme';
import {GROUPS, stackNameOf, useMenu, type AreaStack} from './area';
import {SignOutSheet} from './SignOutSheet';

interface LineProps {
  icon: IconName;
  label: string;
  count?: number;
  active?: boolean;
  onPress(): void;
}

function Line({icon, label, count, active, onPress}: LineProps): ReactNode {
  return (
    <Tap onPress={onPress} style={[styles.line, active && styles.active]}>
      <Icon name={icon} size={22} color={inkColor(active ? 'warn' : 'muted')} />
      <Text bold ink={active ? 'warn' : 'text'} style={styles.grow}>
        {label}
      </Text>
      {count ? <Chip tone="bad" label={count > 99 ? '99+' : String(count)} /> : null}
    </Tap>
  );
}

const useNoCount = (): number => 0;

function Entry({stack, current}: {stack: AreaStack; current: string | undefined}): ReactNode {
  const {t} = useTranslation();
  const {openStack} = useMenu();
  const {root, icon, label, onlyWithCount, useCount = useNoCount} = stack;
  const count = useCount();
  return onlyWithCount && !count ? null : (
    <Line
      icon={icon}
      label={t(label)}
      count={count}
      active={stackNameOf(root) === current}
      onPress={() => openStack(root)}
    />
  );
}

/** The profile on top, the user's entries by group, and Settings and sign-out at the foot. */
export function DrawerContent({current}: {current: string | undefined}): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const {stacks} = useMenu();
  const {top, bottom} = useSafeAreaInsets();
  const [leaving, setLeaving] = useState(false);
  const entriesOf = (group: AreaStack['group']): ReactNode =>
    stacks
      .filter(stack => stack.group === group)
      .map(stack => <Entry key={stack.root} stack={stack} current={current} />);
  return (
    <View role="navigation" style={[styles.grow, {paddingTop: top, paddingBottom: bottom}]}>
      <Stack row gap={3} style={styles.profile}>
        <Avatar {...me} size={48} />
        <Stack grow gap={0}>
          <Text bold size="medium" numberOfLines={1}>
            {me.name}
          </Text>
          <Text ink="muted" numberOfLines={1}>
            {me.company?.name ?? t('account.personalWorkspace')}
          </Text>
          {me.role && (
            <Text size="small" ink="accent">
              {t(`members.roles.${me.role}`)}
            </Text>
          )}
        </Stack>
      </Stack>
      <ScrollView>
        {GROUPS.filter(group => group !== 'foot').map(group => (
          <Fragment key={group}>
            {group !== 'top' && stacks.some(stack => stack.group === group) && (
              <Text size="small" ink="muted" style={styles.group}>
                {t(`common.groups.${group}`)}
              </Text>
            )}
            {entriesOf(group)}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <View style={styles.grow}>{entriesOf('foot')}</View>
        <Tap style={styles.leave} onPress={() => setLeaving(true)}>
          <Icon name="logout" size={22} />
          <Text bold>{t('account.signOut')}</Text>
        </Tap>
      </View>
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  profile: {
    paddingHorizontal: space(4),
    paddingVertical: space(2.5),
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  group: {paddingHorizontal: space(4), paddingTop: space(2)},
  line: {flexDirection: 'row', alignItems: 'center', gap: space(4), paddingHorizontal: space(4)},
  active: {backgroundColor: colors.tones.warn.ground},
  leave: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    maxWidth: '50%',
    paddingHorizontal: space(4),
  },
  foot: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line},
});
