import React from 'react';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { createMemoryPlatform } from '../../dev/fakes/memory/create-memory-platform';
import { applyLanguage } from '../../src/i18n';
import { PlatformProvider } from '../../src/platform';

const Stack = createNativeStackNavigator();

/** Renders `Screen` as the route "Current", stacked on the route "Previous". */
export function renderScreen(Screen, platformOverrides = {}) {
  const navigation = createNavigationContainerRef();
  applyLanguage('en');
  render(
    <PlatformProvider
      platform={{ ...createMemoryPlatform(), ...platformOverrides }}
    >
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Current" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </PlatformProvider>,
  );
  return navigation;
}
