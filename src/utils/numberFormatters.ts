export interface NumberFormatters {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** `amount` is in major units. A whole amount has no decimals: $55, but $55.50. */
  formatMoney: (amount: number, currency: string | null) => string;
  formatFileSize: (sizeBytes: number) => string;
}

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createNumberFormatters(locale: string): NumberFormatters {
  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return value.toLocaleString(locale, { maximumFractionDigits });
  }

  function formatMoney(amount: number, currency: string | null): string {
    const fractionDigits = Number.isInteger(amount) ? 0 : 2;
    return amount.toLocaleString(locale, {
      ...(currency === null ? {} : { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes < BYTES_PER_MEGABYTE) {
      return `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))}\u00A0KB`;
    }
    // Rounding up keeps a file just over a limit from being shown as equal to the limit.
    return `${formatNumber(Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10, 1)}\u00A0MB`;
  }

  return { formatNumber, formatMoney, formatFileSize };
}
