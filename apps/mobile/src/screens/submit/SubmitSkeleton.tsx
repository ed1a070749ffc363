import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppBar, Column, Row, Screen, Skeleton, SkeletonBlock } from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { sizes, spacing } from '../../theme';

export function SubmitSkeleton(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <AppBar onClose={navigation.goBack} />
      <Skeleton style={styles.skeleton}>
        <Column gap="sm">
          <SkeletonBlock width="85%" height={spacing.xxl} />
          <SkeletonBlock width="60%" height={spacing.xxl} />
        </Column>
        <SkeletonBlock width="75%" />
        <Row gap="sm">
          <SkeletonBlock width="25%" height={sizes.chip} />
          <SkeletonBlock width="20%" height={sizes.chip} />
          <SkeletonBlock width="25%" height={sizes.chip} />
        </Row>
        <SkeletonBlock height={3 * sizes.control} />
        <SkeletonBlock height={2 * sizes.control} />
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.sm },
});
