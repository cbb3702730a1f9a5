/** Large cached data, in a folder that the system may clear and does not back up. */
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../core/services';

const folder = new Directory(Paths.cache, 'plainair');

export const files: FileStore = {
  async read(name) {
    const file = new File(folder, name);
    return file.exists ? file.bytes() : null;
  },

  async write(name, content) {
    folder.create({ idempotent: true });
    // Moved into place once whole, so that a stop in the middle leaves the old file.
    const draft = new File(folder, `${name}.draft`);
    await draft.write(content);
    await draft.move(new File(folder, name), { overwrite: true });
  },

  async remove(name) {
    const file = new File(folder, name);
    if (file.exists) file.delete();
  },

  async list() {
    const entries = folder.exists ? folder.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({
        name,
        bytes: size,
        modifiedAt: lastModified ?? 0,
      }));
  },
};
