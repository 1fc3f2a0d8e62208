import type { FollowUpTrigger } from '../../db/schema/follow-ups.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';

export const PRESET_HOURS: Record<FollowUpTrigger, number> = {
  no_reply: 4,
  reminder: 24,
  post_visit: 3,
};

/** The texts name the date instead of "today" or "tomorrow", because quiet hours can move a job. */
export const PRESET_TEMPLATES: Record<ReplyLanguage, Record<FollowUpTrigger, string>> = {
  en: {
    no_reply:
      'Hi {customer}, is there anything else we can help with? We’re happy to find you a time.',
    reminder: 'Hi {customer}! See you on {date} at {time}. Reply YES to confirm.',
    post_visit: 'Hi {customer}, thank you for visiting {business} on {date}! How was everything?',
  },
  es: {
    no_reply: 'Hola, {customer}. ¿Podemos ayudarte con algo más? Con gusto te buscamos un horario.',
    reminder: '¡Hola, {customer}! Te esperamos el {date} a las {time}. Responde SÍ para confirmar.',
    post_visit: 'Hola, {customer}. ¡Gracias por venir a {business} el {date}! ¿Qué tal fue todo?',
  },
  pt: {
    no_reply:
      'Oi, {customer}! Podemos ajudar com mais alguma coisa? Será um prazer achar um horário para você.',
    reminder: 'Oi, {customer}! Seu horário é {date}, às {time}. Responda SIM para confirmar.',
    post_visit: 'Oi, {customer}! Agradecemos sua visita a {business} ({date}). Como foi tudo?',
  },
  fr: {
    no_reply:
      'Bonjour {customer}, pouvons-nous encore vous aider ? Nous vous trouverons un créneau avec plaisir.',
    reminder:
      'Bonjour {customer} ! Nous vous attendons le {date} à {time}. Répondez OUI pour confirmer.',
    post_visit:
      'Bonjour {customer}, merci pour votre visite chez {business} le {date} ! Tout s’est bien passé ?',
  },
  de: {
    no_reply:
      'Hallo {customer}, können wir noch etwas für dich tun? Wir finden gern einen Termin für dich.',
    reminder:
      'Hallo {customer}! Wir sehen uns am {date} um {time} Uhr. Antworte mit JA, um zu bestätigen.',
    post_visit:
      'Hallo {customer}, danke für deinen Besuch bei {business} am {date}! Wie hat es dir gefallen?',
  },
  it: {
    no_reply: 'Ciao {customer}, possiamo aiutarti con altro? Ti troviamo volentieri un orario.',
    reminder: 'Ciao {customer}! Ti aspettiamo {date} alle {time}. Rispondi SÌ per confermare.',
    post_visit: 'Ciao {customer}, grazie per la tua visita da {business} di {date}! Com’è andata?',
  },
  tr: {
    no_reply:
      'Merhaba {customer}, yardımcı olabileceğimiz başka bir konu var mı? Size uygun bir saat bulabiliriz.',
    reminder: 'Merhaba {customer}! Randevunuz: {date}, saat {time}. Onaylamak için EVET yazın.',
    post_visit:
      'Merhaba {customer}, {date} günkü {business} ziyaretiniz için teşekkür ederiz! Memnun kaldınız mı?',
  },
  pl: {
    no_reply:
      'Cześć, {customer}! Czy możemy jeszcze w czymś pomóc? Chętnie znajdziemy dla Ciebie termin.',
    reminder: 'Cześć, {customer}! Twoja wizyta: {date}, godz. {time}. Odpisz TAK, aby potwierdzić.',
    post_visit: 'Cześć, {customer}! Dziękujemy za wizytę w {business} ({date}). Jak wrażenia?',
  },
  ru: {
    no_reply:
      'Здравствуйте, {customer}! Можем ли мы ещё чем-то помочь? С радостью подберём для вас время.',
    reminder:
      'Здравствуйте, {customer}! Ваша запись: {date}, в {time}. Ответьте ДА, чтобы подтвердить.',
    post_visit:
      'Здравствуйте, {customer}! Спасибо за визит в {business} ({date}). Всё ли вам понравилось?',
  },
  uk: {
    no_reply:
      'Вітаємо, {customer}! Чи можемо ми ще чимось допомогти? Залюбки підберемо для вас час.',
    reminder: 'Вітаємо, {customer}! Ваш запис: {date}, о {time}. Напишіть ТАК, щоб підтвердити.',
    post_visit:
      'Вітаємо, {customer}! Дякуємо за візит до {business} ({date}). Чи все вам сподобалося?',
  },
  kk: {
    no_reply:
      'Сәлеметсіз бе, {customer}! Тағы қандай көмек керек? Сізге ыңғайлы уақыт тауып береміз.',
    reminder:
      'Сәлеметсіз бе, {customer}! Жазылған уақытыңыз: {date}, сағат {time}. Растау үшін ИӘ деп жазыңыз.',
    post_visit:
      'Сәлеметсіз бе, {customer}! Бізге келгеніңізге рақмет ({business}, {date}). Бәрі ұнады ма?',
  },
  ar: {
    no_reply: 'مرحبًا {customer}، هل يمكننا مساعدتك في شيء آخر؟ يسعدنا أن نجد لك موعدًا مناسبًا.',
    reminder: 'مرحبًا {customer}! موعدك يوم {date} الساعة {time}. للتأكيد يُرجى الرد بكلمة نعم.',
    post_visit: 'مرحبًا {customer}، شكرًا لزيارتك {business} يوم {date}! كيف كانت تجربتك؟',
  },
  he: {
    no_reply: 'שלום {customer}, אפשר לעזור בעוד משהו? נשמח למצוא לך מועד מתאים.',
    reminder: 'שלום {customer}! התור שלך: {date} בשעה {time}. לאישור יש להשיב כן.',
    post_visit: 'שלום {customer}, תודה על הביקור אצל {business} ({date})! איך היה?',
  },
  id: {
    no_reply:
      'Halo {customer}, ada lagi yang bisa kami bantu? Kami siap mencarikan jadwal untuk Anda.',
    reminder: 'Halo {customer}! Sampai jumpa pada {date} pukul {time}. Balas YA untuk konfirmasi.',
    post_visit:
      'Halo {customer}, terima kasih telah berkunjung ke {business} pada {date}! Bagaimana kesannya?',
  },
};
