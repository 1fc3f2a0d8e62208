import type { ReplyLanguage } from '../../i18n/languages.ts';

// A customer who answers a reminder with "stop" may believe that this cancels the visit.
const NOTICES: Record<ReplyLanguage, string> = {
  en: 'You’ll get no more reminders or follow-ups from us. Any booked visit stays as it is, and you can write here any time.',
  es: 'Ya no te enviaremos recordatorios ni seguimientos. Tus citas se mantienen y puedes escribirnos cuando quieras.',
  pt: 'Não enviaremos mais lembretes nem acompanhamentos. Seus horários continuam marcados, e você pode escrever quando quiser.',
  fr: 'Vous ne recevrez plus de rappels ni de relances. Vos rendez-vous sont maintenus et vous pouvez nous écrire à tout moment.',
  de: 'Sie erhalten keine Erinnerungen oder Nachfragen mehr. Gebuchte Termine bleiben bestehen, und Sie können uns jederzeit schreiben.',
  it: 'Non ti invieremo più promemoria né solleciti. Gli appuntamenti restano validi e puoi scriverci quando vuoi.',
  tr: 'Artık size hatırlatma veya takip mesajı göndermeyeceğiz. Randevularınız geçerli; bize istediğiniz zaman yazabilirsiniz.',
  pl: 'Nie będziemy już wysyłać przypomnień. Umówione wizyty pozostają bez zmian. Można do nas napisać w każdej chwili.',
  ru: 'Мы больше не будем присылать напоминания. Ваши записи остаются в силе, и вы можете написать нам в любое время.',
  uk: 'Ми більше не надсилатимемо нагадувань. Ваші записи залишаються чинними, і ви можете написати нам будь-коли.',
  kk: 'Енді еске салу хабарламаларын жібермейміз. Жазылған уақытыңыз сақталады, бізге кез келген уақытта жаза аласыз.',
  ar: 'لن نرسل إليك تذكيرات أو رسائل متابعة بعد الآن. تبقى مواعيدك المحجوزة كما هي، ويمكنك مراسلتنا في أي وقت.',
  he: 'לא נשלח לך עוד תזכורות או הודעות מעקב. תורים שנקבעו נשארים בתוקף, ואפשר לכתוב לנו בכל עת.',
  id: 'Kami tidak akan mengirim pengingat atau pesan lanjutan lagi. Jadwal Anda tetap berlaku, dan Anda bisa menghubungi kami kapan saja.',
};

/** The confirmation that a customer receives after a stop keyword. */
export function getOptOutNotice(language: ReplyLanguage): string {
  return NOTICES[language];
}
