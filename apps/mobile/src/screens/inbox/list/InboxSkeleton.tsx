import type { ReactElement } from 'react';

import { Column, Skeleton, SkeletonBlock } from '../../../components';
import { createStyles, spacing } from '../../../theme';

export function InboxSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="sm" style={styles.row}>
          <SkeletonBlock width="28%" height={spacing.md} />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="50%" height={spacing.md} />
        </Column>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    padding: spacing.screenMargin,
    paddingLeft: 2 * spacing.screenMargin,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
