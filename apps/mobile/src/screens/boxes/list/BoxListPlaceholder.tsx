import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { BoxIllustration } from '../../../brand/BoxIllustration';
import { Card, EmptyState, ErrorState, Skeleton, SkeletonBlock } from '../../../components';
import { useBoxes } from '../../../store/boxes';
import { refreshOwnerData } from '../../../store/refresh';
import { spacing } from '../../../theme';

const SKELETON_CARD_COUNT = 3;

/** The loading, error or empty state of a list without boxes. */
export function BoxListPlaceholder({ onCreateBox }: { onCreateBox: () => void }): ReactElement {
  const { status, error } = useBoxes();
  if (status === 'loading') return <BoxListSkeleton />;
  if (status === 'error') {
    return (
      <ErrorState
        title="We couldn’t load your boxes"
        message={getErrorMessage(error)}
        onRetry={() => void refreshOwnerData()}
      />
    );
  }
  return (
    <EmptyState
      illustration={<BoxIllustration variant="empty" />}
      title="Create your first box"
      description="Ask one question, share the link, and read what people really think."
      action={{ label: 'Create a box', onPress: onCreateBox }}
    />
  );
}

function BoxListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={spacing.sm} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.skeleton}>
          <SkeletonBlock width="25%" height={spacing.md} />
          <SkeletonBlock height={spacing.xl} />
          <SkeletonBlock width="60%" height={spacing.xl} />
          <SkeletonBlock width="35%" height={spacing.md} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
