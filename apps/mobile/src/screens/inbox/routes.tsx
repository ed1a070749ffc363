export type InboxRouteParams = {
  SuggestionThread: { suggestionId: string };
};

export const inboxRoutes = <></>;
