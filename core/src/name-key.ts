/** Equal for names that differ only in case, spacing, invisible marks or Unicode encoding. */
export function nameKey(name: string): string {
  return (
    name
      .normalize('NFKD')
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      // The round trip folds ß to ss and ς to σ, which lower-casing alone leaves apart.
      .toLowerCase()
      .toUpperCase()
      .replace(/I\u0307/g, 'I')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
