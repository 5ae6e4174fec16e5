import { onDemand } from './on-demand';

export const screens = {
  Itinerary: onDemand<object>(
    async () => (await import('../features/itinerary/ItineraryScreen')).ItineraryScreen,
  ),
  Session: onDemand(async () => (await import('../features/programme/SessionScreen')).SessionScreen),
  Speaker: onDemand(async () => (await import('../features/programme/SpeakerScreen')).SpeakerScreen),
  Accounts: onDemand<object>(
    async () => (await import('../features/accounts/AccountsScreen')).AccountsScreen,
  ),
  SignIn: onDemand<object>(async () => (await import('../features/accounts/SignInScreen')).SignInScreen),
};
