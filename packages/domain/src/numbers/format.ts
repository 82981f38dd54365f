export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

const wholeNumbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "6,240" */
export function formatWhole(value: number): string {
  return wholeNumbers.format(value);
}

/** "−0.2", "+0.1" or "0.0", with a true minus sign. */
export function formatSigned(value: number, decimals = 1): string {
  const size = roundTo(Math.abs(value), decimals);
  const sign = value < 0 ? '−' : '+';
  return `${size === 0 ? '' : sign}${size.toFixed(decimals)}`;
}

/** "1 dose" or "3 doses" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatWhole(count)} ${count === 1 ? one : many}`;
}
