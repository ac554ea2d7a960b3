import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In a browser the native stack shows the same, but brings headers that would delay the sign-in screen. */
function StepNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={index === state.index ? styles.shown : styles.hidden}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const createStepNavigator = createNavigatorFactory(StepNavigator);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
