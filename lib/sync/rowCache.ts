import { z } from 'zod';

import type { RowWrite } from '../../domain/sync/overlayStore';
import { TABLE_NAMES } from '../../domain/sync/tables';
import { listKeys, parseStoredJson, readValues, removeKeys, type KeyValueStorage } from '../storage';
import { getChunkName, parseChunk, serializeChunk } from './cacheChunks';
import { TableSnapshot } from './tableSnapshot';

const checkpointSchema = z.object({
  cursor: z.string().nullable(),
  serverTime: z.string(),
  clockOffsetMs: z.number(),
  /** Ops that must not be laid over these rows, in case the app is killed before it dequeues them. */
  settledOpIds: z.array(z.string()),
});

const manifestSchema = z.object({
  format: z.literal(1),
  generation: z.number(),
  tableNames: z.array(z.string()),
  generationsByChunk: z.record(z.string(), z.number()),
  checkpoint: checkpointSchema,
});

type Checkpoint = z.infer<typeof checkpointSchema>;

interface CachedRows {
  snapshot: TableSnapshot;
  checkpoint: Checkpoint;
}

// Above this size, a failed save is put down to holding two copies within Android's 6 MB.
const LARGE_SAVE_LENGTH = 500_000;

/**
 * The stored copy of the confirmed rows. A save writes the changed chunks under new keys and then
 * switches to them with one write of the manifest, so a kill at any point leaves a whole cache.
 * Calls must not overlap.
 */
export class RowCache {
  private readonly manifestKey: string;
  private readonly chunkKeyPrefix: string;
  private readonly dirtyChunkNames = new Set<string>();
  private generationsByChunk: Record<string, number> = {};
  private generation = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    householdKeyPrefix: string,
  ) {
    this.manifestKey = `${householdKeyPrefix}cache/manifest`;
    this.chunkKeyPrefix = `${householdKeyPrefix}cache/chunk/`;
  }

  /** Returns null if there is no cache or it is damaged. The server can rebuild it. */
  async load(): Promise<CachedRows | null> {
    const manifest = parseStoredJson(manifestSchema, await this.storage.getItem(this.manifestKey));
    if (!manifest) return null;
    this.generation = manifest.generation;
    const chunks = await readValues(this.storage, this.listChunkKeys(manifest.generationsByChunk));
    let writes: RowWrite[];
    try {
      writes = chunks.flatMap((chunk) => parseChunk(chunk ?? ''));
    } catch {
      return null;
    }
    this.generationsByChunk = manifest.generationsByChunk;
    // A release that knew fewer tables skipped their rows, so its cursor claims too much.
    const hasAllTables = TABLE_NAMES.every((table) => manifest.tableNames.includes(table));
    const cursor = hasAllTables ? manifest.checkpoint.cursor : null;
    return { snapshot: new TableSnapshot().withWrites(writes), checkpoint: { ...manifest.checkpoint, cursor } };
  }

  markDirty(writes: RowWrite[]): void {
    for (const { table, id } of writes) this.dirtyChunkNames.add(getChunkName(table, id));
  }

  async save(rows: CachedRows): Promise<void> {
    const chunks = new Map([...this.dirtyChunkNames].map((name) => [name, serializeChunk(name, rows.snapshot)]));
    try {
      await this.writeGeneration(chunks, rows.checkpoint);
    } catch (error) {
      const saveLength = [...chunks.values()].reduce((length, chunk) => length + (chunk?.length ?? 0), 0);
      if (saveLength < LARGE_SAVE_LENGTH || Object.keys(this.generationsByChunk).length === 0) throw error;
      await this.discardStoredRows();
      await this.save(rows);
    }
  }

  private async writeGeneration(chunks: Map<string, string | null>, checkpoint: Checkpoint): Promise<void> {
    this.generation += 1;
    const { generation } = this;
    const generationsByChunk = { ...this.generationsByChunk };
    try {
      for (const [name, chunk] of chunks) {
        if (chunk === null) {
          delete generationsByChunk[name];
        } else {
          await this.storage.setItem(this.getChunkKey(name, generation), chunk);
          generationsByChunk[name] = generation;
        }
      }
      const manifest = { format: 1, generation, tableNames: TABLE_NAMES, generationsByChunk, checkpoint };
      await this.storage.setItem(this.manifestKey, JSON.stringify(manifest));
      this.generationsByChunk = generationsByChunk;
      this.dirtyChunkNames.clear();
    } finally {
      await this.removeUnusedChunks();
    }
  }

  private async discardStoredRows(): Promise<void> {
    await this.storage.removeItem(this.manifestKey);
    for (const name of Object.keys(this.generationsByChunk)) this.dirtyChunkNames.add(name);
    this.generationsByChunk = {};
    await this.removeUnusedChunks();
  }

  private async removeUnusedChunks(): Promise<void> {
    const usedKeys = new Set(this.listChunkKeys(this.generationsByChunk));
    const storedKeys = await listKeys(this.storage, this.chunkKeyPrefix);
    await removeKeys(
      this.storage,
      storedKeys.filter((key) => !usedKeys.has(key)),
    );
  }

  private listChunkKeys(generationsByChunk: Record<string, number>): string[] {
    return Object.entries(generationsByChunk).map(([name, generation]) => this.getChunkKey(name, generation));
  }

  private getChunkKey(chunkName: string, generation: number): string {
    return `${this.chunkKeyPrefix}${chunkName}/${generation}`;
  }
}
