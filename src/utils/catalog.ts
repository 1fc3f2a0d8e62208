import type { Service, Specialist } from '../api/generated';

export interface Catalog {
  services: Service[];
  specialists: Specialist[];
}

export function getServiceSpecialists(specialists: Specialist[], serviceId: string): Specialist[] {
  return specialists.filter(({ serviceIds }) => serviceIds.includes(serviceId));
}

/** Returns the services that at least one specialist offers. */
export function getBookableServices({ services, specialists }: Catalog): Service[] {
  return services.filter(({ id }) => getServiceSpecialists(specialists, id).length > 0);
}
