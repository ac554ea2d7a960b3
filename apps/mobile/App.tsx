import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastLayer } from './src/components/ToastLayer';
import { WindowInsetsContext } from './src/hooks/windowInsets';
import { LazySignedIn, prepareSignedIn } from './src/navigation/LazySignedIn';
import { SignInNavigator } from './src/navigation/SignInNavigator';
import { resumeSignIn } from './src/services/account';
import { queryClient } from './src/services/queryCache';
import { keepReleaseOffline } from './src/services/release';
import { useSignIn } from './src/stores/signIn';
import { colors, sizes } from './src/theme';

async function start(): Promise<void> {
  await resumeSignIn();
  // What fails here is tried again where it is needed.
  await prepareSignedIn().catch(() => {});
}

function Stages() {
  const stage = useSignIn((signIn) => signIn.stage);
  useEffect(() => void keepReleaseOffline(start()), []);
  return (
    <WindowInsetsContext value={useSafeAreaInsets()}>
      <View style={styles.page}>
        {stage === 'signedOut' && <SignInNavigator />}
        {stage === 'signedIn' && <LazySignedIn />}
        {stage === 'signedOut' && <ToastLayer />}
      </View>
    </WindowInsetsContext>
  );
}

export function App() {
  return (
    <SafeAreaProvider style={styles.window}>
      <QueryClientProvider client={queryClient}>
        <Stages />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.well },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.pageWidth,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
});
