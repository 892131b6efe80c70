/** Returns up to two upper-case initials: of the first two words, or of a single word's start. */
export function getInitials(name: string): string {
  const words = name.normalize().match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  const [firstWord, secondWord] = words.map((word) => Array.from(word));
  if (!firstWord) return Array.from(name.trim())[0] ?? '';
  const characters = secondWord ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2);
  return characters.join('').toUpperCase();
}
