import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  AppBar,
  Button,
  Column,
  EmptyState,
  ErrorState,
  ErrorText,
  Footer,
  Icon,
  RefreshControl,
  Screen,
  ScreenBody,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useHasFeature } from '../../../store/account';
import { loadApiKeys, useApiKeysStore } from '../../../store/apiKeys';
import { subscribeToReconnect } from '../../../store/connectivity';
import { OfflineBanner } from '../../common/OfflineBanner';
import { UpgradeCard } from '../../common/UpgradeCard';
import { useAsyncAction } from '../../common/useAsyncAction';
import { ApiKeyCard } from './ApiKeyCard';

const SKELETON_CARD_HEIGHT = 76;
const API_BENEFITS = [
  'Read boxes, suggestions and analytics',
  'Feed a dashboard, chat or ticket system',
  'Senders stay just as anonymous',
];

export function ApiKeysScreen({ navigation }: StackScreenProps<'ApiKeys'>): ReactElement {
  const hasApiAccess = useHasFeature('api_access');
  // After a downgrade the owner can still revoke keys, which would work again on an upgrade.
  const hasApiKeys = useApiKeysStore((state) => Boolean(state.apiKeys?.length));
  const refreshAction = useAsyncAction(loadApiKeys);

  useEffect(() => {
    void loadApiKeys();
    return subscribeToReconnect(loadApiKeys);
  }, []);

  return (
    <Screen>
      <OfflineBanner description="API keys need a connection" />
      <AppBar title="API keys" onBack={navigation.goBack} />
      <ScreenBody
        refreshControl={
          <RefreshControl refreshing={refreshAction.isBusy} onRefresh={refreshAction.run} />
        }
        footer={
          hasApiAccess && (
            <Footer>
              <Button
                label="Create a key"
                icon={Plus}
                onPress={() => navigation.navigate('NewApiKey')}
              />
            </Footer>
          )
        }
      >
        {!hasApiAccess && (
          <UpgradeCard
            plan="enterprise"
            reason="apiAccess"
            title="Bring suggestions into your own tools"
            benefits={API_BENEFITS}
          />
        )}
        {(hasApiAccess || hasApiKeys) && <ApiKeyList hasApiAccess={hasApiAccess} />}
      </ScreenBody>
    </Screen>
  );
}

function ApiKeyList({ hasApiAccess }: { hasApiAccess: boolean }): ReactElement {
  const { apiKeys, error } = useApiKeysStore();
  if (!apiKeys?.length && error)
    return (
      <ErrorState
        title="We couldn’t load your keys"
        message={getErrorMessage(error)}
        onRetry={loadApiKeys}
      />
    );
  if (!apiKeys) {
    return (
      <Skeleton>
        <Column gap="md">
          <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
          <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
        </Column>
      </Skeleton>
    );
  }
  if (apiKeys.length === 0) {
    return (
      <EmptyState
        illustration={<Icon icon={KeyRound} size="xl" color="tint" />}
        title="No keys yet"
        description="A key lets one of your tools read your boxes, suggestions and analytics."
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">
        {hasApiAccess
          ? 'A key can read what you see in the app. It cannot change or send anything.'
          : 'Your keys are paused while you are not on Enterprise.'}
      </Text>
      {error && <ErrorText message={getErrorMessage(error)} />}
      <Column gap="md">
        {apiKeys.map((apiKey) => (
          <ApiKeyCard key={apiKey.id} apiKey={apiKey} />
        ))}
      </Column>
    </>
  );
}
