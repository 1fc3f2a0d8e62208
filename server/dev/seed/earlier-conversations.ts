import { DAY_MINUTES as DAY, type SeedConversation } from './conversation.ts';

/** Chats from the rest of the week, so that every day of the statistics has replies. */
export const EARLIER_CONVERSATIONS: SeedConversation[] = [
  {
    customer: { name: 'Dana Okafor', phone: '+14155550127', language: 'en', tags: ['Regular'] },
    channelKind: 'whatsapp',
    messages: [
      [5 * DAY, 'customer', 'If something comes up, can I still cancel?'],
      [
        5 * DAY,
        'ai',
        'Of course, Dana. Cancelling is free up to 24 hours before your visit.',
        { faqKeyword: 'cancel' },
      ],
      [2 * DAY + 19, 'customer', 'Do you sell gift cards?'],
      [2 * DAY + 19, 'handoff_notice', 'I’ve asked our team. Someone will answer you here soon.'],
      [2 * DAY + 11, 'staff', 'Yes, from $25. Pick one up at the desk or we can email it.'],
      [2 * DAY + 5, 'customer', 'Perfect, it’s for my sister’s birthday 🎁'],
      [2 * DAY + 5, 'ai', 'What a lovely present! Just ask at the desk when you come in.'],
    ],
  },
  {
    customer: { name: 'Mei Chen', language: 'en', tags: ['New'] },
    channelKind: 'instagram',
    handle: 'mei.makes',
    messages: [
      [3 * DAY + 25, 'customer', 'Saw your reel with the curtain bangs 😍 how much is a cut?'],
      [
        3 * DAY + 25,
        'ai',
        'Thank you, Mei! A haircut and style is $55 and takes 45 minutes. Shall I find you a time?',
        { faqKeyword: 'haircut' },
      ],
      [
        2 * DAY + 145,
        'follow_up',
        'Hi Mei! Would you still like a time for your haircut? Just reply here.',
      ],
    ],
  },
  {
    customer: { name: 'Олена Коваль', language: 'uk' },
    channelKind: 'telegram_bot',
    handle: 'olena_koval',
    messages: [
      [3 * DAY + 8, 'customer', 'Добрий день! Ви працюєте в суботу?'],
      [
        3 * DAY + 8,
        'ai',
        'Добрий день, Олено! Так, у суботу ми працюємо з 9:00 до 18:00.',
        { faqKeyword: 'hours' },
      ],
    ],
  },
  {
    customer: {
      name: 'Hannah Lindqvist-Abernathy',
      phone: '+14155550189',
      language: 'en',
      tags: ['Keratin'],
    },
    channelKind: 'whatsapp',
    messages: [
      [6 * DAY + 30, 'customer', 'Where’s the best place to park?'],
      [
        6 * DAY + 30,
        'ai',
        'There’s free parking behind the building, on Alder Street.',
        { faqKeyword: 'park' },
      ],
      [4 * DAY + 40, 'follow_up', 'Thank you for coming in, Hannah! How is your hair feeling?'],
      [4 * DAY + 22, 'customer', 'So smooth!! When can I wash it?'],
      [4 * DAY + 22, 'handoff_notice', 'I’ve asked our team. Someone will answer you here soon.'],
      [
        4 * DAY + 15,
        'staff',
        'Give it 72 hours. Everything else is here: https://juniper.example/aftercare',
      ],
    ],
  },
  {
    customer: { name: 'Rafael Souza', phone: '+5511912345678', language: 'pt' },
    channelKind: 'whatsapp',
    messages: [
      [5 * DAY + 12, 'customer', 'Oi! Estou de passagem pela cidade. Quanto custa um corte?'],
      [
        5 * DAY + 12,
        'ai',
        'Oi, Rafael! O corte com finalização custa US$ 55 e leva 45 minutos.',
        { faqKeyword: 'haircut' },
      ],
      [4 * DAY + 50, 'customer', 'Vocês abrem na segunda?'],
      [
        4 * DAY + 50,
        'ai',
        'Na segunda não abrimos. Atendemos de terça a sábado, das 9h às 18h.',
        { faqKeyword: 'hours' },
      ],
    ],
  },
  {
    customer: { name: 'ليلى حداد', language: 'ar' },
    channelKind: 'telegram_bot',
    handle: 'layla_haddad',
    messages: [
      [5 * DAY + 35, 'customer', 'مرحبا، هل يوجد موقف سيارات قريب؟'],
      [5 * DAY + 35, 'ai', 'أهلاً ليلى! نعم، يوجد موقف مجاني خلف المبنى.', { faqKeyword: 'park' }],
    ],
  },
];
