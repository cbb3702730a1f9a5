/** A Node module hook that lets `import()` read JSON with no attribute, as bundlers do. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolved, importAttributes: { type: 'json' } }
    : resolved;
}
