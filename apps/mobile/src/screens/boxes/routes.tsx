import { modalScreenOptions, RootStack } from '../../navigation/routes';
import { BlockedWordsScreen } from './BlockedWordsScreen';
import { ChannelLinksScreen } from './channels/ChannelLinksScreen';
import { BoxDetailScreen } from './detail/BoxDetailScreen';
import { BoxEditorScreen } from './editor/BoxEditorScreen';
import type { EditorField } from './editor/boxFormErrors';
import type { BoxTemplateContent } from './editor/boxTemplates';
import { BoxTemplatesScreen } from './editor/BoxTemplatesScreen';
import { QrCodeScreen } from './sharing/QrCodeScreen';

export type BoxRouteParams = {
  BoxTemplates: undefined;
  /** Without `boxId` the editor creates a box. It opens scrolled to `initialField`. */
  BoxEditor: { boxId?: string; template?: BoxTemplateContent; initialField?: EditorField };
  BoxDetail: { boxId: string };
  BoxQrCode: { boxId: string };
  ChannelLinks: { boxId: string };
  BlockedWords: { boxId: string };
};

export const boxRoutes = (
  <>
    <RootStack.Screen name="BoxDetail" component={BoxDetailScreen} />
    <RootStack.Screen name="ChannelLinks" component={ChannelLinksScreen} />
    <RootStack.Screen name="BlockedWords" component={BlockedWordsScreen} />
    <RootStack.Group screenOptions={modalScreenOptions}>
      <RootStack.Screen name="BoxTemplates" component={BoxTemplatesScreen} />
      <RootStack.Screen name="BoxEditor" component={BoxEditorScreen} />
      <RootStack.Screen name="BoxQrCode" component={QrCodeScreen} />
    </RootStack.Group>
  </>
);
