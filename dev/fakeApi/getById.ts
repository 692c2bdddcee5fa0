import { Refusal } from "./FakeServer"

/** Returns the item with `id`, or answers the request with a 404. */
export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id)
  if (!item) throw new Refusal(404, "not_found", "This no longer exists.")
  return item
}
