/** Makes one value per owner, so that the screens and the background task share it. */
export function oncePer<Owner extends object, T>(make: (owner: Owner) => T) {
  const made = new WeakMap<Owner, T>();
  return (owner: Owner): T => {
    if (!made.has(owner)) made.set(owner, make(owner));
    return made.get(owner)!;
  };
}
