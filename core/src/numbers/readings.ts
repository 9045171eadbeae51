/** Each way of writing numbers: the marks that group thousands, and the decimal marks they go with. */
const CONVENTIONS = [
  { groups: [',', ' ', "'", '٬'], decimal: '[.٫]' },
  { groups: ['.', ' ', "'"], decimal: ',' },
];

const PATTERNS = CONVENTIONS.flatMap(({ groups, decimal }) =>
  groups.map((group) => {
    const thousands = `[1-9]\\d{0,2}(?:[${group}]\\d{3})+`;
    const lakhs = `[1-9]\\d?(?:[${group}]\\d{2})+[${group}]\\d{3}`;
    return new RegExp(`^(${thousands}|${lakhs}|\\d*)(?:${decimal}(\\d*))?$`);
  }),
);

/** Every value that these digits and marks can mean, smallest first. "1,200" has two. */
export function readingsOf(numeral: string): number[] {
  const values = PATTERNS.flatMap((pattern) => {
    const [, whole = '', fraction = ''] = pattern.exec(numeral) ?? [];
    return whole || fraction ? [Number(`0${whole.replace(/\D/g, '')}.${fraction}`)] : [];
  });
  return [...new Set(values)].sort((a, b) => a - b);
}
