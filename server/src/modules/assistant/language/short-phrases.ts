import type { ReplyLanguage } from '../../../i18n/languages.ts';

/**
 * Greetings, thanks and yes/no words, which are too short for the statistical detector. A word
 * that two languages share, such as "no" or "por favor", is left out.
 */
export const SHORT_PHRASES: Record<ReplyLanguage, string> = {
  en: 'hi, hello, hey, hi there, good morning, good evening, yes, yes please, thanks, thank you, bye',
  es: 'hola, buenas, buenos días, buenos dias, buenas tardes, buenas noches, sí, gracias, adiós',
  pt: 'oi, olá, ola, bom dia, boa tarde, boa noite, sim, não, obrigado, obrigada, tchau',
  fr: 'bonjour, bonsoir, salut, coucou, oui, merci, merci beaucoup, au revoir',
  de: 'hallo, guten tag, guten morgen, guten abend, moin, servus, ja, nein, danke, tschüss',
  it: 'ciao, buongiorno, buonasera, salve, sì, grazie, grazie mille, arrivederci',
  tr: 'merhaba, selam, günaydın, iyi günler, evet, hayır, teşekkürler, tamam',
  pl: 'cześć, dzień dobry, dobry wieczór, witam, tak, dziękuję, dzięki',
  ru: 'привет, здравствуйте, добрый день, доброе утро, добрый вечер, да, нет, спасибо, хорошо',
  uk: 'привіт, вітаю, добрий день, доброго дня, добрий вечір, так, ні, дякую, добре',
  kk: 'сәлем, сәлеметсіз бе, қайырлы күн, иә, жоқ, рахмет, жақсы',
  ar: 'مرحبا, أهلا, السلام عليكم, صباح الخير, مساء الخير, نعم, لا, شكرا',
  he: 'שלום, היי, בוקר טוב, ערב טוב, כן, לא, תודה',
  id: 'halo, hai, selamat pagi, selamat siang, selamat sore, iya, tidak, terima kasih, makasih',
};
