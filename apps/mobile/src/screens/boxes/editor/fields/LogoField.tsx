import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button, Field, IconButton, Row } from '../../../../components';
import { getServices } from '../../../../services';
import { lightPalette, radius, sizes } from '../../../../theme';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';

export function LogoField({
  form: { logo },
  errors,
  onChange,
  locked,
}: FormProps & { locked: boolean }): ReactElement {
  const pickAction = useAsyncAction(async () => {
    const image = await getServices().imagePicker.pickImage();
    if (image) onChange({ logo: image });
  });
  return (
    <ScrollTarget field="logo">
      <Field
        label="Logo"
        note={locked ? 'Pro' : 'Optional'}
        hint="Shown above your question and on the poster."
        error={pickAction.error ? 'We couldn’t open that photo. Try another.' : errors.logo}
      >
        <Row gap="sm">
          {logo && (
            <Image
              alt="Your logo"
              source={{ uri: logo.uri }}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
          <Button
            fill
            variant="secondary"
            icon={locked ? Lock : ImageIcon}
            label={logo ? 'Change logo' : 'Add a logo'}
            busy={pickAction.isBusy}
            disabled={locked}
            onPress={pickAction.run}
          />
          {logo && (
            <IconButton
              large
              variant="outlined"
              icon={Trash}
              size="md"
              label="Remove logo"
              onPress={() => onChange({ logo: null })}
            />
          )}
        </Row>
      </Field>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    backgroundColor: lightPalette.surface,
  },
});
