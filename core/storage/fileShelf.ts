/**
 * A capped group of files, for what is too large for the key-value store: climate records, state
 * models and map frames. All of it can be made again, so no failure here reaches the user.
 */
import type { FileStore } from '../services';

interface ShelfSpec<T> {
  /** Starts each file's name. */
  name: string;
  maxFiles: number;
  maxBytes: number;
  encode(value: T): Uint8Array | Promise<Uint8Array>;
  /** Throws when the file is damaged or in another format. */
  decode(content: Uint8Array): T | Promise<T>;
}

export function fileShelf<T>(files: FileStore, spec: ShelfSpec<T>) {
  const prefix = `${spec.name}.`;

  async function makeRoom(name: string, bytes: number) {
    const others = (await files.list())
      .filter((file) => file.name.startsWith(prefix) && file.name !== name)
      .sort((a, b) => b.modifiedAt - a.modifiedAt);
    let total = bytes;
    for (const [newerFiles, file] of others.entries()) {
      total += file.bytes;
      if (total > spec.maxBytes || newerFiles + 1 >= spec.maxFiles) await files.remove(file.name);
    }
  }

  return {
    /** A key holds only what a file name can: letters, digits, dots and hyphens. */
    async read(key: string): Promise<T | null> {
      try {
        const content = await files.read(prefix + key);
        return content && (await spec.decode(content));
      } catch {
        return null;
      }
    },

    async write(key: string, value: T): Promise<void> {
      try {
        const content = await spec.encode(value);
        await makeRoom(prefix + key, content.length);
        await files.write(prefix + key, content);
      } catch {
        // The value is still in memory, and is made again next time.
      }
    },
  };
}
