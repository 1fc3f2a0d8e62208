import { DAY_MINUTES as DAY, type SeedConversation } from './conversation.ts';

/** The chats at the top of the list: two handoffs, a booking, a pause and a second language. */
export const RECENT_CONVERSATIONS: SeedConversation[] = [
  {
    customer: {
      name: 'Priya Nair',
      phone: '+14155550171',
      language: 'en',
      tags: ['Keratin'],
      notes: 'Sensitive scalp. Use the fragrance-free shampoo.',
    },
    channelKind: 'whatsapp',
    unreadCount: 2,
    handoff: { reason: 'uncertain', minutesAgo: 3 },
    messages: [
      [6 * DAY, 'customer', 'How long does a keratin treatment take?'],
      [
        6 * DAY,
        'ai',
        'Hi Priya! Allow about two and a half hours. Would you like me to find a time?',
      ],
      [4, 'customer', 'Hi again! I have some news, and a question'],
      [3, 'customer', 'Is keratin safe while pregnant?'],
      [3, 'handoff_notice', 'I’ve asked our team. Someone will answer you here soon.'],
    ],
  },
  {
    customer: { name: 'Tom Becker', language: 'en' },
    channelKind: 'instagram',
    handle: 'tom.becker',
    unreadCount: 1,
    handoff: { reason: 'uncertain', minutesAgo: 12 },
    messages: [
      [4 * DAY, 'customer', 'Do you take cards or is it cash only?'],
      [
        4 * DAY,
        'ai',
        'We take cards, Apple Pay and cash, whichever is easiest for you.',
        { faqKeyword: 'pay' },
      ],
      [12, 'customer', 'I think I was charged twice'],
      [12, 'handoff_notice', 'I’ve asked our team. Someone will answer you here soon.'],
    ],
  },
  {
    customer: {
      name: 'Sofia Alvarez',
      phone: '+14155550142',
      language: 'en',
      tags: ['Regular', 'Balayage', 'Prefers Nora'],
      notes:
        'Warm honey tones, nothing ashy. Last toner: 8G + 9N, 15 minutes. Takes her coffee with oat milk.',
    },
    channelKind: 'telegram_bot',
    handle: 'sofia_alvarez',
    messages: [
      [20, 'customer', 'Hi! How much is a balayage?'],
      [20, 'customer', 'Anything Friday afternoon?'],
      [
        20,
        'ai',
        'Hi Sofia! Balayage is $140. On Friday, Nora is free at 1:00 PM or 3:30 PM. Shall I book one?',
        { faqKeyword: 'balayage', action: 'checked_slots' },
      ],
      [17, 'customer', '3:30 please 🙏'],
      [17, 'ai', "You're booked: balayage with Nora on Friday at 3:30 PM.", { action: 'booked' }],
      [15, 'owner', 'Bring a photo of the shade you like!'],
    ],
  },
  {
    customer: {
      name: 'James Whitfield',
      phone: '+14155550118',
      language: 'en',
      tags: ['Wedding'],
      notes: 'Scissors only, no clippers.',
    },
    channelKind: 'whatsapp',
    remainingPauseMinutes: 76,
    messages: [
      [49, 'customer', 'Morning! Are you ever open on Sundays?'],
      [
        49,
        'ai',
        'Good morning, James! We’re open Tuesday to Saturday, 9 to 6.',
        { faqKeyword: 'hours' },
      ],
      [45, 'customer', 'Could you make an exception for a wedding party? There are five of us'],
      [44, 'staff', 'Let me check with Nora first'],
    ],
  },
  {
    customer: { name: 'Lucía Moreno', phone: '+14155550156', language: 'es', tags: ['Balayage'] },
    channelKind: 'whatsapp',
    messages: [
      [2 * DAY, 'customer', 'Hola, ¿hay dónde estacionar cerca?'],
      [
        2 * DAY,
        'ai',
        '¡Hola, Lucía! Sí, hay estacionamiento gratuito detrás del edificio, en Alder Street.',
        { faqKeyword: 'park' },
      ],
      [89, 'customer', '¡Gracias! ¿Y a qué hora abren?'],
      [
        89,
        'ai',
        'Abrimos de 9:00 a 18:00, de martes a sábado. ¡Te esperamos!',
        { faqKeyword: 'hours' },
      ],
    ],
  },
  {
    customer: {
      name: 'Elif Kaya',
      phone: '+14155550163',
      language: 'en',
      tags: ['Regular', 'Colour'],
      notes: 'Roots every six weeks: 6.34 with 20 vol.',
    },
    channelKind: 'telegram_bot',
    handle: 'elifkaya',
    messages: [
      [
        DAY + 14,
        'customer',
        'I’m thinking of going a bit more copper this time. Would it suit me?',
      ],
      [DAY + 14, 'ai', 'Lovely idea! Nora can look at shades with you at the start of your visit.'],
      [DAY + 1, 'owner', 'It really would. These are the coppers I have in mind:'],
      [DAY, 'owner', '', { imageName: 'copper-shades.jpg' }],
    ],
  },
];
