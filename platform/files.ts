/** Large cached data, in a folder that the system may clear and does not back up. */
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../core/services';

const folder = new Directory(Paths.cache, 'plainair');

/** Moves the file into place once it is whole, so that a stop in the middle leaves the old one. */
export async function writeWhole(
  parent: Directory,
  name: string,
  ...content: Parameters<File['write']>
) {
  parent.create({ idempotent: true });
  const [draft, file] = [new File(parent, `${name}.draft`), new File(parent, name)];
  await draft.write(...content);
  await draft.move(file, { overwrite: true });
  return file.uri;
}

export const files: FileStore = {
  async read(name) {
    const file = new File(folder, name);
    return file.exists ? file.bytes() : null;
  },

  async write(name, content) {
    await writeWhole(folder, name, content);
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
