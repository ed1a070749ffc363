import type { PublicBox } from '../../api/generated';
import { modalScreenOptions, RootStack } from '../../navigation/routes';
import { OpenBoxScreen } from './open/OpenBoxScreen';
import { PrivacyScreen } from './privacy/PrivacyScreen';
import { MyRepliesScreen } from './replies/MyRepliesScreen';
import { SubmitterThreadScreen } from './replies/SubmitterThreadScreen';
import { StorageBoundary } from './StorageBoundary';
import { SubmitPreviewScreen } from './SubmitPreviewScreen';
import { SubmitScreen } from './SubmitScreen';

export type SubmitterRouteParams = {
  OpenBox: undefined;
  Submit: { slug: string; channelToken?: string };
  SubmitPreview: { box: PublicBox };
  MyReplies: undefined;
  SubmitterThread: { replyToken: string };
  Privacy: undefined;
};

export const submitterRoutes = (
  <RootStack.Group screenLayout={({ children }) => <StorageBoundary>{children}</StorageBoundary>}>
    <RootStack.Screen name="OpenBox" component={OpenBoxScreen} />
    <RootStack.Screen
      name="Submit"
      component={SubmitScreen}
      getId={({ params }) => params.slug}
      options={modalScreenOptions}
    />
    <RootStack.Screen
      name="SubmitPreview"
      component={SubmitPreviewScreen}
      options={modalScreenOptions}
    />
    <RootStack.Screen name="MyReplies" component={MyRepliesScreen} />
    <RootStack.Screen name="SubmitterThread" component={SubmitterThreadScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </RootStack.Group>
);
