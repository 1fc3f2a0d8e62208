import type { Service, Specialist } from '../api/generated';

export interface Catalog {
  services: Service[];
  specialists: Specialist[];
}

export function getServiceSpecialists(specialists: Specialist[], serviceId: string): Specialist[] {
  return specialists.filter(({ serviceIds }) => serviceIds.includes(serviceId));
}
