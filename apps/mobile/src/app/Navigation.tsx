import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import brand from '../../brand.json';
import { activeAccount } from '../data/accounts/account';
import { readSetting } from '../data/settings';
import { useStored } from '../data/store/hooks';
import { host } from '../platform/host/host';
import type { StackParams } from '../ui/navigation';
import { useTheme } from '../ui/theme';
import { screens } from './screens';
import { SideBySide } from './SideBySide';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const linking: LinkingOptions<StackParams> = {
  prefixes: host.linkPrefixes,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Programme: 'programme', Itinerary: 'itinerary' } },
      Session: 'sessions/:id',
      Speaker: 'speakers/:id',
      Accounts: 'accounts',
      SignIn: 'sign-in',
      SignInAgain: 'sign-in-again',
    },
  },
};

export function Navigation(): ReactElement {
  const { accent, surface, ink, line } = useTheme();
  const expired = useStored((store) => activeAccount(store)?.needsSignIn === true);
  const newcomer = useStored((store) => !activeAccount(store) && !readSetting(store, 'browsing'));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        ...DefaultTheme.colors,
        primary: accent,
        background: surface,
        card: surface,
        text: ink,
        border: line,
      },
    }),
    [accent, surface, ink, line],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => options?.title ?? brand.name }}
    >
      <Stack.Navigator
        initialRouteName={expired ? 'SignInAgain' : newcomer ? 'SignIn' : 'Tabs'}
        screenOptions={{ headerShown: false }}
        layout={(props) => <SideBySide {...props} />}
      >
        {expired ? (
          <Stack.Screen name="SignInAgain" component={screens.SignIn} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Session" component={screens.Session} />
            <Stack.Screen name="Speaker" component={screens.Speaker} />
            <Stack.Screen name="SignIn" component={screens.SignIn} />
          </>
        )}
        <Stack.Screen name="Accounts" navigationKey={String(expired)} component={screens.Accounts} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
