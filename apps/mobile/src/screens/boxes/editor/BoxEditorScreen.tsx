import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppBar, Screen, SectionLabel, TextButton } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { getServices } from '../../../services';
import { useBox } from '../../../store/boxes';
import { OfflineBanner } from '../../common/OfflineBanner';
import { useLeaveConfirmation } from '../../common/useLeaveConfirmation';
import { findFirstInvalidField } from './boxFormErrors';
import { EditorFooter } from './EditorFooter';
import { EditorLayout } from './EditorLayout';
import { BrandingFields } from './fields/BrandingFields';
import { ContentFields } from './fields/ContentFields';
import { EmailVerificationField } from './fields/EmailVerificationField';
import { ExpiryField } from './fields/ExpiryField';
import { MaxSubmissionsField } from './fields/MaxSubmissionsField';
import { PasswordField } from './fields/PasswordField';
import { useBoxEditor } from './useBoxEditor';

export function BoxEditorScreen({
  navigation,
  route,
}: StackScreenProps<'BoxEditor'>): ReactElement {
  const { boxId, savedStatus, formProps, hasUnsavedChanges, getPreviewBox, saveBox } = useBoxEditor(
    route.params,
  );
  const box = useBox(boxId);
  const [scrollRequest, setScrollRequest] = useState({ field: route.params.initialField });
  const [isSaved, setIsSaved] = useState(false);

  useLeaveConfirmation(hasUnsavedChanges && !isSaved);
  // Runs after the render that disables the leave confirmation, which would block it.
  useEffect(() => {
    if (isSaved) navigation.popTo('BoxDetail', { boxId });
  }, [isSaved, navigation, boxId]);

  async function handleSave(options: { publish: boolean }): Promise<void> {
    Keyboard.dismiss();
    const errors = await saveBox(options);
    if (errors) {
      setScrollRequest({ field: findFirstInvalidField(errors) });
    } else {
      getServices().haptics.playSuccess();
      setIsSaved(true);
    }
  }

  return (
    <Screen>
      <OfflineBanner description="Your changes will send when you reconnect" />
      <AppBar
        title={savedStatus ? 'Edit box' : 'New box'}
        onClose={navigation.goBack}
        trailing={
          <TextButton
            label="Preview"
            onPress={() => navigation.navigate('SubmitPreview', { box: getPreviewBox() })}
          />
        }
      />
      <EditorLayout
        scrollRequest={scrollRequest}
        footer={
          <EditorFooter
            isPublished={savedStatus !== undefined && savedStatus !== 'draft'}
            errorMessage={formProps.errors.form}
            onSave={handleSave}
          />
        }
      >
        <ContentFields {...formProps} />
        <SectionLabel inset label="Access" />
        <PasswordField {...formProps} hasSavedPassword={box?.hasPassword ?? false} />
        <EmailVerificationField {...formProps} />
        <SectionLabel inset label="Limits" />
        <MaxSubmissionsField {...formProps} submissionCount={box?.submissionCount ?? 0} />
        <ExpiryField {...formProps} />
        <BrandingFields {...formProps} box={box} />
      </EditorLayout>
    </Screen>
  );
}
