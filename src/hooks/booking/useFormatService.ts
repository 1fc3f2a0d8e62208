import type { Service } from '../../api/generated';
import { useCurrentUser } from '../useCurrentUser';
import { useFormatters } from '../useFormatters';

/** Returns a function that formats a service's duration and price: 45 min · $55. */
export function useFormatService(): (service: Service) => string {
  const { currency } = useCurrentUser().business;
  const { formatDuration, formatMoney } = useFormatters();
  return ({ durationMinutes, price }) => {
    const duration = formatDuration(durationMinutes);
    return price === null ? duration : `${duration} · ${formatMoney(price, currency)}`;
  };
}
