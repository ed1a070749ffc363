import * as api from '../api/generated';
import { applyWrite } from './applyWrite';
import { upsertBox, upsertChannel } from './boxUpdates';
import type { OwnerDataUpdate } from './ownerData';
import { addReply } from './suggestionUpdates';
import type { Write } from './writes';

/** Sends `write` and resolves to the update that records its result in the cache. */
export async function sendWrite(write: Write): Promise<OwnerDataUpdate> {
  const applyPrediction: OwnerDataUpdate = (data) => applyWrite(data, write);

  switch (write.type) {
    case 'updateAccount': {
      const { data: account } = await api.updateAccount({ body: write.changes });
      return (data) => ({ ...data, account });
    }
    case 'createBox': {
      const { data: box } = await api.createBox({ body: { ...write.fields, id: write.boxId } });
      return (data) => upsertBox(data, box);
    }
    case 'updateBox': {
      const path = { id: write.boxId };
      const { data: box } = await api.updateBox({ path, body: write.fields });
      return (data) => upsertBox(data, box);
    }
    case 'deleteBox':
      await api.deleteBox({ path: { id: write.boxId } });
      return applyPrediction;
    case 'createChannel': {
      const { data: channel } = await api.createChannel({
        path: { id: write.boxId },
        body: { id: write.channelId, label: write.label },
      });
      return (data) => upsertChannel(data, write.boxId, channel);
    }
    case 'deleteChannel':
      await api.deleteChannel({ path: { id: write.boxId, channelId: write.channelId } });
      return applyPrediction;
    case 'updateSuggestions':
      await api.updateSuggestions({ body: { ids: write.ids, ...write.changes } });
      return applyPrediction;
    case 'deleteSuggestions':
      await api.deleteSuggestions({ body: { ids: write.ids } });
      return applyPrediction;
    case 'sendReply': {
      const { data: message } = await api.sendReply({
        path: { id: write.suggestionId },
        body: { id: write.message.id, body: write.message.body },
      });
      return (data) => addReply(data, write.suggestionId, message);
    }
  }
}
