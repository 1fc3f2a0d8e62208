import type { Slot } from '../../../adapters/booking/booking-provider.ts';
import type { Service, Visit } from '../../../db/schema/booking.ts';
import type { Business } from '../../../db/schema/businesses.ts';
import type { HandoffReason } from '../../../db/schema/chats.ts';
import type { MessageSources } from '../../../db/schema/messages.ts';
import type { Catalog } from '../../calendar/catalog.ts';
import type { BookingPolicy } from '../schemas.ts';

export type BookingBusiness = Pick<Business, 'id' | 'timezone' | 'currency'>;

export type UpcomingVisit = Pick<
  Visit,
  | 'id'
  | 'externalId'
  | 'serviceId'
  | 'specialistId'
  | 'serviceName'
  | 'specialistName'
  | 'startsAt'
  | 'endsAt'
  | 'status'
>;

export interface ServiceSlot extends Slot {
  service: Service;
}

/** The last question that the server put to the customer, which only she can accept. */
export interface OpenOffer {
  id: string;
  type: 'book' | 'move' | 'cancel';
  visitId: string | null;
  slots: ServiceSlot[];
}

export interface SlotSearch {
  service: Service;
  /** Null accepts any specialist who offers the service. */
  specialistId: string | null;
  from: Date;
  movedVisit?: UpcomingVisit;
}

export interface BookingContext extends Catalog {
  business: BookingBusiness;
  now: Date;
  policy: BookingPolicy;
  upcomingVisits: UpcomingVisit[];
  nearestSlots: ServiceSlot[];
  offer: OpenOffer | null;
  /** What the customer must give before her first visit is booked. */
  requiredDetails: { name: boolean; phone: boolean };
  isProviderAvailable: boolean;
  /** Returns the free slots from search.from on, a whole day at a time, until it has enough. */
  findSlots(search: SlotSearch): Promise<ServiceSlot[]>;
}

export interface CustomerDetails {
  name?: string;
  phone?: string;
}

/** A change that the customer has agreed to and that the owner's policy allows. */
export type ApprovedBookingAction = (
  | { type: 'book'; offerId: string; slot: ServiceSlot; customerDetails: CustomerDetails }
  | { type: 'move'; visit: UpcomingVisit; slot: ServiceSlot }
  | { type: 'confirm' | 'cancel'; visit: UpcomingVisit }
) & {
  /** The model's answer to the customer's other questions. It follows the confirmation. */
  modelReply: string;
};

export interface BookingReply {
  type: 'reply';
  text: string;
  /** The visit whose card is shown with the message. */
  visitId: string | null;
  sources: Omit<MessageSources, 'faqs'>;
}

export interface BookingHandoff {
  type: 'handoff';
  reason: HandoffReason;
}

export type BookingOutcome = BookingReply | BookingHandoff;
export type BookingResolution = BookingOutcome | { type: 'action'; action: ApprovedBookingAction };
