import type { ReplyLanguage } from '../../../i18n/languages.ts';

/**
 * Greetings, yes/no words and booking vocabulary, which identify a message that is too short for
 * the statistical detector. A word that two of these languages share, such as "no", is left out.
 */
export const COMMON_WORDS: Record<ReplyLanguage, string> = {
  en: `hi hello hey morning evening yes please thanks thank bye you the how what when where much
    price prices book booking appointment schedule open hours today tomorrow`,
  es: `hola buenas buenos sí gracias adiós cuánto cuanto cuándo dónde qué
    cuesta precio precios cita quiero hoy mañana`,
  pt: `oi olá bom boa sim não obrigado obrigada tchau você vocês
    custa preço preços horário quero hoje amanhã`,
  fr: `bonjour bonsoir salut coucou oui merci revoir vous quand où combien
    prix tarifs rdv ouvert demain`,
  de: `hallo guten moin servus nein danke bitte tschüss ich wann viel
    kostet preis preise geöffnet heute morgen`,
  it: `ciao buongiorno buonasera sì grazie arrivederci
    prezzo prezzi appuntamento vorrei oggi domani`,
  tr: `merhaba selam günaydın iyi evet hayır teşekkürler tamam lütfen kadar
    fiyat fiyatı randevu açık bugün yarın`,
  pl: `cześć dzień dobry witam dziękuję dzięki proszę czy kiedy gdzie
    kosztuje cennik wizyta dzisiaj jutro`,
  ru: `привет здравствуйте добрый доброе да нет спасибо хорошо пожалуйста сколько когда где
    стоит цена цены записаться можно сегодня`,
  uk: `привіт вітаю добрий ні дякую добре скільки
    коштує ціна ціни записатися можна сьогодні`,
  kk: `сәлем сәлеметсіз қайырлы иә жоқ рахмет жақсы қанша қашан
    бағасы жазылу бүгін ертең`,
  ar: 'مرحبا أهلا السلام صباح مساء نعم لا شكرا كم متى السعر موعد اليوم غدا',
  he: 'שלום היי בוקר ערב כן לא תודה כמה מתי מחיר תור היום מחר',
  id: `halo selamat iya tidak terima makasih berapa kapan bisa
    harga harganya jadwal buka besok`,
};

/** Words that customers use in any language: interjections, time suffixes and treatment names. */
export const LANGUAGE_NEUTRAL_WORDS = `ok okay okey ок k am pm h info
  manicure pedicure mani pedi gel shellac balayage ombre keratin botox filler laser lifting peeling
  microblading facial massage spa sauna detox pilates yoga zumba crossfit fitness`;
