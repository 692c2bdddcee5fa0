/** Adds `prefill` after a saved `draft` that does not already contain it, so no typed text is lost. */
export function appendPrefill(draft: string, prefill = ""): string {
  return draft.includes(prefill.trim()) ? draft : `${draft}\n\n${prefill}`.trimStart()
}
