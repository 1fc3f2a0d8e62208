import type { BookingAction } from '../src/modules/booking/ai/booking-action.ts';
import { FRIDAY, it as bookingIt } from './booking.ts';

export const FIND_TEN_O_CLOCK: Partial<BookingAction> = {
  type: 'find_slots',
  serviceId: 'S1',
  date: FRIDAY,
  time: '10:00',
};
export const BOOK_FIRST_SLOT: Partial<BookingAction> = {
  type: 'book',
  slotId: 'T1',
  customerName: 'Ana Silva',
  customerPhone: '+14155550123',
};

interface TestDialogue {
  /** Sends a customer message to the unscripted fake model. Returns the last text she received. */
  sendText(text: string): Promise<string | undefined>;
  /** Like sendText, with a model that requests `action`. */
  sendAction(action: Partial<BookingAction>, reply?: string): Promise<string | undefined>;
}

export const it = bookingIt.extend<{ dialogue: TestDialogue }>({
  dialogue: ({ server, chat }, use) => {
    async function sendText(text: string): Promise<string | undefined> {
      await chat.postCustomerMessage(text);
      await server.runPendingJobs();
      return chat.getSentTexts().at(-1);
    }
    return use({
      sendText,
      sendAction(action, reply = '') {
        server.fakes.model.enqueueOutput({ action, reply });
        return sendText('ok');
      },
    });
  },
});
