const EXTENSION_PATTERN = /\.[a-z][a-z\d]{0,5}(\.gz)?$/i

/** Appends the extension of `previousName` if `name` has none, since the preview depends on it. */
export function restoreExtension(name: string, previousName: string): string {
  return EXTENSION_PATTERN.test(name)
    ? name
    : name + (EXTENSION_PATTERN.exec(previousName)?.[0] ?? "")
}
