import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { signOut } from '../../store/authentication';
import { SPACING, useTheme } from '../../utils/theme';
import Logo from '../artwork/Logo';
import Button from '../Button';
import ErrorState from '../ErrorState';
import Screen from '../Screen';

/** Shown between a sign-in and the first answer about the account. */
export default function AccountLoading() {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { error, isFetching, refetch } = api.useGetMeQuery();

  if (error && !isFetching) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={refetch}>
          <Button label="Sign out" variant="plain" onPress={() => dispatch(signOut())} />
        </ErrorState>
      </Screen>
    );
  }
  return (
    <Screen style={styles.loading}>
      <Logo size={120} />
      <ActivityIndicator aria-label="Loading your map" color={colors.accent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
