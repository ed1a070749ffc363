import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppBar,
  Button,
  Footer,
  RefreshControl,
  Row,
  Screen,
  ScreenBody,
  Sheet,
  type SheetHandle,
  StatCard,
  Text,
} from '../../../components';
import { formatNumber } from '../../../format/numbers';
import type { StackScreenProps } from '../../../navigation/routes';
import { useBox } from '../../../store/boxes';
import { usePullToRefresh } from '../../../store/refresh';
import { spacing } from '../../../theme';
import { OfflineBanner } from '../../common/OfflineBanner';
import { BOX_LIMITS } from '../boxValidation';
import { MissingBoxScreen } from '../MissingBoxScreen';
import { countOpens } from './channelCounts';
import { ChannelRow } from './ChannelRow';
import { NewChannelForm } from './NewChannelForm';

export function ChannelLinksScreen({
  navigation,
  route,
}: StackScreenProps<'ChannelLinks'>): ReactElement {
  const box = useBox(route.params.boxId);
  const pullToRefresh = usePullToRefresh();
  const sheetRef = useRef<SheetHandle>(null);
  if (!box) return <MissingBoxScreen boxId={route.params.boxId} />;

  const channels = [...box.channels].sort((first, second) => second.openCount - first.openCount);
  const maxOpenCount = channels[0]?.openCount ?? 0;
  const isAtLimit = channels.length >= BOX_LIMITS.maxChannelCount;
  return (
    <Screen>
      <OfflineBanner />
      <AppBar title="Channel links" onBack={navigation.goBack} />
      <ScreenBody
        padded={false}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        footer={
          <Footer divider>
            {isAtLimit && (
              <Text variant="caption" color="textSecondary" align="center">
                A box can have {BOX_LIMITS.maxChannelCount} channels. Remove one to add another.
              </Text>
            )}
            <Button
              variant="secondary"
              icon={Plus}
              label="Add a channel"
              disabled={isAtLimit}
              onPress={() => sheetRef.current?.open()}
            />
          </Footer>
        }
      >
        <Row gap="md" wrap style={styles.section}>
          <StatCard label="Opens" value={formatNumber(countOpens(channels))} />
          <StatCard label="Suggestions" value={formatNumber(box.submissionCount)} />
        </Row>
        {channels.map((channel) => (
          <ChannelRow
            key={channel.id}
            boxId={box.id}
            channel={channel}
            maxOpenCount={maxOpenCount}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.section}>
          Sent counts are rounded down to fives. A suggestion does not record which link it came
          from. People who type the box code or its plain address count in no channel.
        </Text>
      </ScreenBody>
      <Sheet ref={sheetRef} title="Add a channel">
        <NewChannelForm box={box} onCreated={() => sheetRef.current?.close()} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.screenMargin, paddingBottom: spacing.lg },
});
