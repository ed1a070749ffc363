import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppBar, Column, IconButton, RefreshControl, Screen } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/account';
import { useBoxes, useCanCreateBox } from '../../store/boxes';
import { usePullToRefresh } from '../../store/refresh';
import { useRejectedBoxEdits } from '../../store/unsentText';
import { spacing } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { UsageMeter } from '../common/UsageMeter';
import { UsageNotice } from '../common/UsageNotice';
import { sortBoxes } from './boxStates';
import { BoxCard } from './list/BoxCard';
import { BoxListPlaceholder } from './list/BoxListPlaceholder';
import { RejectedEditNotice } from './list/RejectedEditNotice';

export function BoxesScreen({ navigation }: TabScreenProps<'Boxes'>): ReactElement {
  const account = useAccount();
  const { boxes } = useBoxes();
  const canCreateBox = useCanCreateBox();
  const rejectedEdits = useRejectedBoxEdits();
  const pullToRefresh = usePullToRefresh();
  const hasBoxes = boxes.length > 0;
  // The empty state and the limit notice each hold the screen's one accent button.
  const isAddButtonPrimary = hasBoxes && account?.usage.level !== 'reached';

  function startNewBox(): void {
    if (canCreateBox) navigation.navigate('BoxTemplates');
    else navigation.navigate('Plans', { reason: 'boxLimit' });
  }

  return (
    <Screen>
      <OfflineBanner />
      <AppBar
        large
        title="Boxes"
        trailing={
          <IconButton
            icon={Plus}
            label="New box"
            variant={isAddButtonPrimary ? 'accent' : 'outlined'}
            onPress={startNewBox}
          />
        }
      />
      <FlatList
        data={sortBoxes(boxes)}
        contentContainerStyle={styles.list}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        renderItem={({ item: box }) => (
          <BoxCard box={box} onPress={() => navigation.navigate('BoxDetail', { boxId: box.id })} />
        )}
        ListHeaderComponent={
          <Column gap="md">
            {account && hasBoxes && (
              <View style={styles.usageMeter}>
                <UsageMeter account={account} />
              </View>
            )}
            <UsageNotice />
            {rejectedEdits.map((edit) => (
              <RejectedEditNotice key={edit.boxId} edit={edit} />
            ))}
          </Column>
        }
        ListEmptyComponent={<BoxListPlaceholder onCreateBox={startNewBox} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  usageMeter: { paddingBottom: spacing.md },
});
