import { RootStack } from '../../navigation/routes';
import { SuggestionThreadScreen } from './thread/SuggestionThreadScreen';

export type InboxRouteParams = {
  SuggestionThread: { suggestionId: string };
};

export const inboxRoutes = (
  <RootStack.Screen name="SuggestionThread" component={SuggestionThreadScreen} />
);
