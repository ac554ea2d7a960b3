import { useEffect, useLayoutEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Stack } from '../components/Layout';
import { LoadFailure } from '../components/Loaded';
import { useResource } from '../hooks/useResource';
import { useSharedLanguage } from '../hooks/useSharedLanguage';
import { t } from '../locales/translate';
import { signOut } from '../services/account';
import { eraseOutOfReach } from '../services/erasure';
import { startRealtime } from '../services/realtime';
import { watchGateList } from '../services/gateList';
import { prefetchRosters } from '../services/rosters';
import { startSendQueue } from '../services/sendQueue';
import { keepOfficePhone } from '../stores/preferences';
import { useSignIn } from '../stores/signIn';
import { followStudents } from '../stores/switcher';
import { colors, space } from '../theme';
import { SchoolNavigator } from './SchoolNavigator';

/** Loads the user, from the phone's copy if there is one, and keeps the app current while they are signed in. */
export function SignedIn() {
  const loaded = useResource('getMe', {});
  const me = useSignIn((signIn) => signIn.me);
  useEffect(startRealtime, []);
  useEffect(startSendQueue, []);
  useEffect(() => prefetchRosters(me), [me]);
  useEffect(() => watchGateList(me), [me]);
  useSharedLanguage();

  useLayoutEffect(() => {
    if (!loaded.data) return;
    keepOfficePhone(loaded.data.school.officePhone);
    useSignIn.setState({ me: loaded.data });
    followStudents(loaded.data.students.map(({ id }) => id));
    // A phone that can't store tries again at its next start.
    eraseOutOfReach(loaded.data).catch(() => {});
  }, [loaded.data]);

  if (me) return <SchoolNavigator me={me} />;
  return (
    <Stack fills style={styles.waiting}>
      {loaded.error ? (
        <>
          <LoadFailure {...loaded} />
          <Button kind="plain" label={t('auth.signOut')} onPress={signOut} />
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.accentInk} aria-label={t('common.loading')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ waiting: { justifyContent: 'center', padding: space.gutter } });
