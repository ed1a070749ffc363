import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../../components';
import { useRootNavigation } from '../../../../navigation/useRootNavigation';
import { useHasFeature } from '../../../../store/account';
import type { OwnerBox } from '../../../../store/boxes';
import type { FormProps } from '../useBoxEditor';
import { useEditorStyles } from '../useEditorStyles';
import { BrandColorField } from './BrandColorField';
import { LogoField } from './LogoField';
import { SlugField } from './SlugField';

interface BrandingFieldsProps extends FormProps {
  box: OwnerBox | undefined;
}

export function BrandingFields({ box, ...formProps }: BrandingFieldsProps): ReactElement {
  const styles = useEditorStyles();
  const navigation = useRootNavigation();
  const isSlugLocked = !useHasFeature('custom_slug');
  const isBrandingLocked = !useHasFeature('branding');
  return (
    <>
      {isBrandingLocked && (
        <Banner
          icon={Lock}
          iconColor="tint"
          title="Make it yours with Pro"
          description="Your own link, colour and logo."
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Plans', { reason: 'branding' }),
          }}
        />
      )}
      <View style={styles.fieldGroup}>
        <SlugField {...formProps} box={box} locked={isSlugLocked} />
        <BrandColorField {...formProps} locked={isBrandingLocked} />
        <LogoField {...formProps} locked={isBrandingLocked} />
      </View>
    </>
  );
}
