const HAN_NAME = /^[\u3400-\u9FFF]+$/

/** Returns "ML" for "Mei Lin". A Chinese name gives its last two characters, as is customary. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/)
  if (otherWords.length === 0 && HAN_NAME.test(firstWord)) return firstWord.slice(-2)
  return [firstWord, ...otherWords.slice(-1)]
    .map(([initial = ""]) => initial.toUpperCase())
    .join("")
}
