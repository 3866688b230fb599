/** Returns the initials of the first two capitalized words, so that "de" and "of" are skipped. */
export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).map(word => [...word][0] ?? '');
  const capitals = firstLetters.filter(
    letter => letter !== letter.toLowerCase(),
  );
  return (capitals.length > 0 ? capitals : firstLetters)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
