import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgrammeScreen } from '../features/programme/ProgrammeScreen';
import { t } from '../ui/messages';
import type { TabParams } from '../ui/navigation';
import { fonts, useTheme, WIDE } from '../ui/theme';
import { screens } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const theme = useTheme();
  const wide = useWindowDimensions().width >= WIDE;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        tabBarVariant: wide ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: theme.muted,
        tabBarStyle: wide ? undefined : { height: 58 + bottom },
        tabBarLabelStyle: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 17 },
      }}
    >
      <Tab.Screen
        name="Programme"
        component={ProgrammeScreen}
        options={{
          title: t('programme'),
          tabBarButtonTestID: 'tab-programme',
          tabBarIcon: ({ color }) => <CalendarDays color={color} />,
        }}
      />
      <Tab.Screen
        name="Itinerary"
        component={screens.Itinerary}
        options={{
          title: t('itinerary'),
          tabBarButtonTestID: 'tab-itinerary',
          tabBarIcon: ({ color }) => <Star color={color} />,
        }}
      />
    </Tab.Navigator>
  );
}
