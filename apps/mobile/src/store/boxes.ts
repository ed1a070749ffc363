import { v4 as createUuid } from 'uuid';

import type { ApiError } from '../api/errors';
import * as api from '../api/generated';
import { removeLogo, upsertBox } from '../offline/boxUpdates';
import type { OwnerBox } from '../offline/ownerData';
import type { BoxChanges } from '../offline/writes';
import type { PickedImage } from '../services';
import { useOptimisticData } from './optimisticData';
import { getLoadStatus, type LoadStatus, useRefreshStore } from './refresh';
import { discardRejectedBoxEdit } from './unsentText';
import { enqueueWrite, sendUnqueued, submitWrite, type WriteOutcome } from './writeQueue';

export type { OwnerBox, OwnerChannel } from '../offline/ownerData';

const UPLOAD_TIMEOUT_MS = 120_000;

/** An undefined field is unchanged. A string `password` sets it, and null removes it. */
export type BoxInput = Omit<BoxChanges, 'password'> & { password?: string | null };

export function useBoxes(): { boxes: OwnerBox[]; status: LoadStatus; error: ApiError | null } {
  const boxes = useOptimisticData((data) => data.boxes);
  const hasLoadedBoxes = useOptimisticData((data) => data.hasLoadedBoxes);
  const error = useRefreshStore((state) => state.error);
  return { boxes, status: getLoadStatus(hasLoadedBoxes, error), error };
}

export function useBox(boxId: string | undefined): OwnerBox | undefined {
  return useOptimisticData((data) => data.boxes.find((box) => box.id === boxId));
}

/** Whether the plan allows another box, counting queued creates and deletes. */
export function useCanCreateBox(): boolean {
  return useOptimisticData(
    ({ account, boxes }) => boxes.length < (account?.limits.maxBoxes ?? Infinity),
  );
}

/** `boxId` is a UUID that the caller reuses on a retry, so that the box is created once. */
export function createBox(
  boxId: string,
  input: BoxInput & { question: string },
): Promise<WriteOutcome> {
  const { password, ...fields } = input;
  if (typeof password === 'string') {
    return saveUnqueued(() => api.createBox({ body: { ...input, id: boxId } }));
  }
  return submitWrite({ type: 'createBox', boxId, fields, createdAt: new Date().toISOString() });
}

export function updateBox(boxId: string, input: BoxInput): Promise<WriteOutcome> {
  const { password } = input;
  if (typeof password === 'string') {
    return saveUnqueued(() => api.updateBox({ path: { id: boxId }, body: input }));
  }
  return submitWrite({ type: 'updateBox', boxId, fields: { ...input, password } });
}

export function deleteBox(boxId: string): void {
  enqueueWrite({ type: 'deleteBox', boxId });
  discardRejectedBoxEdit(boxId);
}

export function createChannel(boxId: string, label: string): Promise<WriteOutcome> {
  const channelId = createUuid();
  return submitWrite({ type: 'createChannel', boxId, channelId, label: label.trim() });
}

export function deleteChannel(boxId: string, channelId: string): void {
  enqueueWrite({ type: 'deleteChannel', boxId, channelId });
}

export async function uploadLogo(boxId: string, image: PickedImage): Promise<void> {
  // The generated serializer would send React Native's file descriptor object as JSON text.
  const formData = new FormData();
  formData.append('file', image.formDataPart);
  await saveUnqueued(() =>
    api.uploadLogo({
      path: { id: boxId },
      body: { file: image.formDataPart },
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  );
}

export function deleteLogo(boxId: string): Promise<void> {
  return sendUnqueued(async () => {
    await api.deleteLogo({ path: { id: boxId } });
    return (data) => removeLogo(data, boxId);
  });
}

/** `boxId` is the box being edited, whose own slugs count as available. */
export async function isSlugAvailable(slug: string, boxId?: string): Promise<boolean> {
  const { data } = await api.getSlugAvailability({ path: { slug }, query: { boxId } });
  return data.available;
}

async function saveUnqueued(send: () => Promise<{ data: api.Box }>): Promise<'saved'> {
  await sendUnqueued(async () => {
    const { data: box } = await send();
    return (data) => upsertBox(data, box);
  });
  return 'saved';
}
