import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Programme: undefined; Itinerary: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Session: { id: string };
  Speaker: { id: string };
  Accounts: undefined;
  SignIn: undefined;
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
