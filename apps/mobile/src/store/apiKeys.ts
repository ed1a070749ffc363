import { type ApiError, hasErrorCode, toApiError } from '../api/errors';
import * as api from '../api/generated';
import { createOwnerStore } from './ownerStores';

interface ApiKeysState {
  /** Null until the first load. */
  apiKeys: api.ApiKey[] | null;
  error: ApiError | null;
}

export const useApiKeysStore = createOwnerStore<ApiKeysState>({ apiKeys: null, error: null });

/** Never rejects: a failure is stored in `useApiKeysStore`. */
export async function loadApiKeys(): Promise<void> {
  useApiKeysStore.setState({ error: null });
  try {
    const { data } = await api.listApiKeys();
    useApiKeysStore.setState({ apiKeys: data.items });
  } catch (error) {
    if (!hasErrorCode(error, 'cancelled')) useApiKeysStore.setState({ error: toApiError(error) });
  }
}

/** Returns the secret key, which neither the device nor the server stores. */
export async function createApiKey(label: string): Promise<string> {
  const { data } = await api.createApiKey({ body: { label } });
  void loadApiKeys();
  return data.key;
}

export async function revokeApiKey(apiKeyId: string): Promise<void> {
  await api.revokeApiKey({ path: { id: apiKeyId } });
  await loadApiKeys();
}
