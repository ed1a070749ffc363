import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, TextField } from '../../../../components';
import { formatUrl } from '../../../../format/urls';
import { getServices } from '../../../../services';
import type { OwnerBox } from '../../../../store/boxes';
import { SLUG_FORMAT_MESSAGE } from '../../boxValidation';
import { parseSlug } from '../boxForm';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';
import { type SlugAvailability, useSlugAvailability } from './useSlugAvailability';

function describeAvailability(availability: SlugAvailability, hasLink: boolean): string {
  switch (availability) {
    case 'unchanged':
      return hasLink ? 'The last part is also the box code.' : 'Leave it empty for a random code.';
    case 'invalid':
      return SLUG_FORMAT_MESSAGE;
    case 'checking':
      return 'Checking…';
    case 'available':
      return hasLink ? 'Available. The old link will keep working.' : 'Available.';
    case 'taken':
      return 'That link is taken. Try another.';
    case 'unknown':
      return 'We can’t check this link right now. It’s checked when your box is sent.';
  }
}

interface SlugFieldProps extends FormProps {
  box: OwnerBox | undefined;
  locked: boolean;
}

export function SlugField({ form, errors, onChange, box, locked }: SlugFieldProps): ReactElement {
  const text = locked ? (box?.slug ?? '') : form.slug;
  const availability = useSlugAvailability(parseSlug(text), box);
  const message = describeAvailability(availability, Boolean(box?.slug));
  return (
    <ScrollTarget field="slug">
      <TextField
        label="Custom link"
        note={locked ? 'Pro' : 'Optional'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="url"
        placeholder={box?.slug ?? 'your-team'}
        readOnly={locked}
        returnKeyType="done"
        value={text}
        hint={locked ? undefined : message}
        error={availability === 'taken' ? message : errors.slug}
        leading={
          <Text color="textSecondary" numberOfLines={1} ellipsizeMode="head" style={styles.prefix}>
            {formatUrl(getServices().config.serverUrl)}/b/
          </Text>
        }
        trailing={
          <>
            {locked && <Icon icon={Lock} color="textSecondary" />}
            {availability === 'available' && <Icon icon={Check} color="success" />}
          </>
        }
        onChangeText={(slug) => onChange({ slug })}
      />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  prefix: { maxWidth: '50%' },
});
