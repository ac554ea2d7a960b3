import { useEffect, useLayoutEffect } from 'react';
import { Button } from '../components/Button';
import { LoadFailure } from '../components/Loaded';
import { Overlays } from '../components/Overlays';
import { Question } from '../components/Question';
import { useResource } from '../hooks/useResource';
import { useSharedLanguage } from '../hooks/useSharedLanguage';
import { wording } from '../locales';
import { adoptWording, t } from '../locales/translate';
import { signOut } from '../services/account';
import { eraseOutOfReach } from '../services/erasure';
import { startRealtime } from '../services/realtime';
import { watchGateList } from '../services/gateList';
import { prefetchRosters } from '../services/rosters';
import { startSendQueue } from '../services/sendQueue';
import { keepOfficePhone } from '../stores/preferences';
import { useSheets } from '../stores/sheets';
import { useSignIn } from '../stores/signIn';
import { followStudents } from '../stores/switcher';
import { SchoolNavigator } from './SchoolNavigator';
import { Starting } from './Starting';

adoptWording(wording);

/** Loads the user, from the phone's copy if there is one, and keeps the app current while they are signed in. */
function School() {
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
    <Starting>
      {loaded.error ? (
        <>
          <LoadFailure {...loaded} />
          <Button kind="plain" label={t('auth.signOut')} onPress={signOut} />
        </>
      ) : null}
    </Starting>
  );
}

export function SignedIn() {
  // The question before the last sign-out was gone before it could slide away.
  useLayoutEffect(() => useSheets.setState({ slidingOut: undefined }), []);
  return (
    <>
      <School />
      <Question />
      <Overlays />
    </>
  );
}
