import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlays } from './src/components/Overlays';
import { Question } from './src/components/Question';
import { WindowInsetsContext } from './src/hooks/windowInsets';
import { SignedIn } from './src/navigation/SignedIn';
import { SignInNavigator } from './src/navigation/SignInNavigator';
import { resumeSignIn } from './src/services/account';
import { queryClient } from './src/services/queryCache';
import { useSignIn } from './src/stores/signIn';
import { colors, sizes } from './src/theme';

function Stages() {
  const stage = useSignIn((signIn) => signIn.stage);
  useEffect(() => void resumeSignIn(), []);
  return (
    <WindowInsetsContext value={useSafeAreaInsets()}>
      <View style={styles.page}>
        {stage === 'signedOut' && <SignInNavigator />}
        {stage === 'signedIn' && <SignedIn />}
        <Question />
        <Overlays />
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
