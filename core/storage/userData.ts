/**
 * What the user made: settings, places and the scorecard. Each has its own key and format version,
 * is never evicted, and is written twice so that a stop in the middle of a write leaves one whole.
 */
import * as z from 'zod/mini';
import { inTurn } from '../inTurn';
import { Observable } from '../observable';
import type { KeyValueStore } from '../services';
import { clearCachedEntries } from './cappedStore';
import { parseStored } from './parseStored';

interface UserDataSpec<T> {
  name: string;
  version: number;
  /** Keeps every valid field and defaults the rest. Given undefined when nothing is stored. */
  read(stored: unknown): T;
}

const envelopeSchema = z.object({
  version: z.number(),
  data: z.custom<object>((data) => typeof data === 'object' && data !== null),
});

/** The items of a stored list that are whole, so that one bad item costs only itself. */
export function validItems<T>(schema: z.ZodMiniType<T>, stored: unknown): T[] {
  if (!Array.isArray(stored)) return [];
  return stored.flatMap((item) => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

export class UserData<T> {
  /** Holds the defaults until `load` resolves. */
  readonly value: Observable<T>;
  /** True while a change is only in memory because the store refused it. */
  readonly isUnsaved = new Observable(false);

  private readonly keys: string[];
  /** The key that was read is written last, since it may be the only whole one. */
  private writeOrder: string[];
  private readonly next = inTurn();
  private firstRead?: Promise<void>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly spec: UserDataSpec<T>,
  ) {
    this.value = new Observable(spec.read(undefined));
    this.keys = [`plainair.${spec.name}`, `plainair.${spec.name}.copy`];
    this.writeOrder = this.keys;
  }

  /** Rejects if the store cannot be read, which is not the same as its being empty. */
  async load(): Promise<T> {
    try {
      await (this.firstRead ??= this.readStored());
    } catch (error) {
      this.firstRead = undefined;
      throw error;
    }
    return this.value.get();
  }

  /** Waits for the first read, so that defaults never overwrite what is stored. */
  async update(change: (current: T) => T): Promise<void> {
    await this.load();
    const before = this.value.get();
    this.value.set(change(before));
    if (this.value.get() !== before || this.isUnsaved.get()) await this.save();
  }

  save(): Promise<void> {
    return this.next(async () => {
      try {
        await this.write().catch(() => clearCachedEntries(this.store).then(() => this.write()));
        this.isUnsaved.set(false);
      } catch {
        this.isUnsaved.set(true);
      }
    });
  }

  private async readStored() {
    for (const key of this.keys) {
      const envelope = parseStored(envelopeSchema, await this.store.getItem(key));
      if (!envelope) continue;
      this.writeOrder = [...this.keys.filter((other) => other !== key), key];
      return this.value.set(this.spec.read(envelope.data));
    }
  }

  private async write() {
    const text = JSON.stringify({ version: this.spec.version, data: this.value.get() });
    for (const key of this.writeOrder) await this.store.setItem(key, text);
  }
}
