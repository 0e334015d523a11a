import { z } from 'zod';

import { DomainError } from '../../domain/errors';
import type { RecipeFields } from '../../domain/recipes/schemas';
import type { OpDraft, OpResult } from '../../domain/sync/protocol';
import type { ApiClient } from '../api/apiClient';
import { SyncTransport } from '../sync/transport';

export interface ImportedRecipe {
  /** The same for every attempt to save one preview. */
  id: string;
  fields: RecipeFields;
  /** A JPEG in base64. */
  image: string | null;
}

interface SaveOptions {
  api: ApiClient;
  householdId: string;
  createId(): string;
}

const UPLOAD_TIMEOUT_MS = 6000;

const uploadReplySchema = z.object({ id: z.string() });

/** Resolves null on any failure, because the recipe saves without its image. */
async function uploadImage(api: ApiClient, image: string): Promise<string | null> {
  const body = Uint8Array.from(atob(image), (character) => character.charCodeAt(0)).buffer;
  const options = { body, timeoutMs: UPLOAD_TIMEOUT_MS, replySchema: uploadReplySchema };
  const reply = await api.request<{ id: string }>('POST', '/media', options).catch(() => null);
  return reply?.id ?? null;
}

/**
 * Saves past the offline queue, because the server may answer 402 and the preview has to outlive that answer.
 * Calling it again after a lost reply stores one recipe, with the latest fields, and counts one import.
 */
export async function saveImportedRecipe(
  { api, householdId, createId }: SaveOptions,
  { id, fields, image }: ImportedRecipe,
): Promise<void> {
  const transport = new SyncTransport(api, householdId, Date.now);
  const payload = { ...fields, id, imported: true, image_id: image && (await uploadImage(api, image)) };

  async function sendOp(op: OpDraft['op']): Promise<OpResult | undefined> {
    // A new op id each time, since the server would repeat an earlier op's 402 even after an upgrade.
    const pendingOp = { id: createId(), table: 'recipes', op, payload, created_at: new Date().toISOString() } as const;
    const [result] = await transport.pushBatch([pendingOp]);
    return result;
  }

  const insertResult = await sendOp('insert');
  const result = insertResult?.error?.code === 'duplicate_id' ? await sendOp('update') : insertResult;
  if (result?.error) throw new DomainError(result.status, result.error.code, result.error.message);
}
