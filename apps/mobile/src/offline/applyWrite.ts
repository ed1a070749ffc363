import { addChannel, addPendingBox, patchBox, removeBox, removeChannel } from './boxUpdates';
import { applyPatch } from './collections';
import type { OwnerData } from './ownerData';
import { addReply, patchSuggestions, removeSuggestions } from './suggestionUpdates';
import type { Write } from './writes';

/** Predicts the server's data after `write`. Pure and idempotent. */
export function applyWrite(data: OwnerData, write: Write): OwnerData {
  switch (write.type) {
    case 'updateAccount':
      return { ...data, account: data.account && applyPatch(data.account, write.changes) };
    case 'createBox':
      return addPendingBox(data, write.boxId, write.fields, write.createdAt);
    case 'updateBox':
      return patchBox(data, write.boxId, write.fields);
    case 'deleteBox':
      return removeBox(data, write.boxId);
    case 'createChannel':
      return addChannel(data, write.boxId, write.channelId, write.label);
    case 'deleteChannel':
      return removeChannel(data, write.boxId, write.channelId);
    case 'updateSuggestions':
      return patchSuggestions(data, write.ids, write.changes);
    case 'deleteSuggestions':
      return removeSuggestions(data, write.ids);
    case 'sendReply':
      return addReply(data, write.suggestionId, write.message);
  }
}
