import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {t} from 'locales';
import {colors} from 'theme';

/** Keeps a fault in drawing from closing the app. React offers this only to classes. */
export class CrashGuard extends Component<{children: ReactNode}, {crashed: boolean}> {
  state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    const action = {label: t('common.retry'), onPress: () => this.setState({crashed: false})};
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crashed')}
          hint={t('common.crashedHint')}
          action={action}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', backgroundColor: colors.ground},
});
