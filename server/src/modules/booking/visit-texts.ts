import type { ReplyLanguage } from '../../i18n/languages.ts';
import type { VisitChange } from '../notifications/notification.ts';

interface VisitTexts extends Record<VisitChange, (visit: string) => string> {
  /** Languages that inflect names put the specialist in parentheses. */
  visit: (service: string, specialist: string, time: string) => string;
}

export const VISIT_TEXTS: Record<ReplyLanguage, VisitTexts> = {
  en: {
    visit: (service, specialist, time) => `${service} with ${specialist} on ${time}`,
    booked: (visit) => `You're booked: ${visit}.`,
    moved: (visit) => `Your visit has been moved: ${visit}.`,
    confirmed: (visit) => `Thank you, your visit is confirmed: ${visit}.`,
    cancelled: (visit) => `Your visit is cancelled: ${visit}.`,
  },
  es: {
    visit: (service, specialist, time) => `${service} con ${specialist} el ${time}`,
    booked: (visit) => `Tu cita está reservada: ${visit}.`,
    moved: (visit) => `Hemos cambiado tu cita: ${visit}.`,
    confirmed: (visit) => `Gracias, tu cita está confirmada: ${visit}.`,
    cancelled: (visit) => `Tu cita está cancelada: ${visit}.`,
  },
  pt: {
    visit: (service, specialist, time) => `${service} com ${specialist}, ${time}`,
    booked: (visit) => `Seu horário está agendado: ${visit}.`,
    moved: (visit) => `Seu horário foi remarcado: ${visit}.`,
    confirmed: (visit) => `Pronto, seu horário está confirmado: ${visit}.`,
    cancelled: (visit) => `Seu horário foi cancelado: ${visit}.`,
  },
  fr: {
    visit: (service, specialist, time) => `${service} avec ${specialist} le ${time}`,
    booked: (visit) => `Votre rendez-vous est réservé : ${visit}.`,
    moved: (visit) => `Votre rendez-vous a été déplacé : ${visit}.`,
    confirmed: (visit) => `Merci, votre rendez-vous est confirmé : ${visit}.`,
    cancelled: (visit) => `Votre rendez-vous est annulé : ${visit}.`,
  },
  de: {
    visit: (service, specialist, time) => `${service} bei ${specialist} am ${time}`,
    booked: (visit) => `Der Termin ist gebucht: ${visit}.`,
    moved: (visit) => `Der Termin wurde verschoben: ${visit}.`,
    confirmed: (visit) => `Danke, der Termin ist bestätigt: ${visit}.`,
    cancelled: (visit) => `Der Termin ist abgesagt: ${visit}.`,
  },
  it: {
    visit: (service, specialist, time) => `${service} con ${specialist}, ${time}`,
    booked: (visit) => `Il tuo appuntamento è prenotato: ${visit}.`,
    moved: (visit) => `Il tuo appuntamento è stato spostato: ${visit}.`,
    confirmed: (visit) => `Grazie, il tuo appuntamento è confermato: ${visit}.`,
    cancelled: (visit) => `Il tuo appuntamento è annullato: ${visit}.`,
  },
  tr: {
    visit: (service, specialist, time) => `${service}, ${specialist} ile, ${time}`,
    booked: (visit) => `Randevunuz oluşturuldu: ${visit}.`,
    moved: (visit) => `Randevunuz değiştirildi: ${visit}.`,
    confirmed: (visit) => `Teşekkürler, randevunuz onaylandı: ${visit}.`,
    cancelled: (visit) => `Randevunuz iptal edildi: ${visit}.`,
  },
  pl: {
    visit: (service, specialist, time) => `${service} (${specialist}), ${time}`,
    booked: (visit) => `Wizyta została zarezerwowana: ${visit}.`,
    moved: (visit) => `Wizyta została przełożona: ${visit}.`,
    confirmed: (visit) => `Dziękujemy, wizyta jest potwierdzona: ${visit}.`,
    cancelled: (visit) => `Wizyta została odwołana: ${visit}.`,
  },
  ru: {
    visit: (service, specialist, time) => `${service} (${specialist}), ${time}`,
    booked: (visit) => `Вы записаны: ${visit}.`,
    moved: (visit) => `Ваша запись перенесена: ${visit}.`,
    confirmed: (visit) => `Спасибо, ваша запись подтверждена: ${visit}.`,
    cancelled: (visit) => `Ваша запись отменена: ${visit}.`,
  },
  uk: {
    visit: (service, specialist, time) => `${service} (${specialist}), ${time}`,
    booked: (visit) => `Вас записано: ${visit}.`,
    moved: (visit) => `Ваш запис перенесено: ${visit}.`,
    confirmed: (visit) => `Дякуємо, ваш запис підтверджено: ${visit}.`,
    cancelled: (visit) => `Ваш запис скасовано: ${visit}.`,
  },
  kk: {
    visit: (service, specialist, time) => `${service} (${specialist}), ${time}`,
    booked: (visit) => `Сіз жазылдыңыз: ${visit}.`,
    moved: (visit) => `Жазылуыңыз ауыстырылды: ${visit}.`,
    confirmed: (visit) => `Рақмет, жазылуыңыз расталды: ${visit}.`,
    cancelled: (visit) => `Жазылуыңыздың күші жойылды: ${visit}.`,
  },
  ar: {
    visit: (service, specialist, time) => `${service} مع ${specialist}، ${time}`,
    booked: (visit) => `تم حجز موعدك: ${visit}.`,
    moved: (visit) => `تم تغيير موعدك: ${visit}.`,
    confirmed: (visit) => `شكرًا، تم تأكيد موعدك: ${visit}.`,
    cancelled: (visit) => `تم إلغاء موعدك: ${visit}.`,
  },
  he: {
    visit: (service, specialist, time) => `${service} אצל ${specialist}, ${time}`,
    booked: (visit) => `התור נקבע: ${visit}.`,
    moved: (visit) => `התור הועבר: ${visit}.`,
    confirmed: (visit) => `תודה, התור אושר: ${visit}.`,
    cancelled: (visit) => `התור בוטל: ${visit}.`,
  },
  id: {
    visit: (service, specialist, time) => `${service} bersama ${specialist} pada ${time}`,
    booked: (visit) => `Janji Anda sudah dibuat: ${visit}.`,
    moved: (visit) => `Janji Anda sudah dipindahkan: ${visit}.`,
    confirmed: (visit) => `Terima kasih, janji Anda sudah dikonfirmasi: ${visit}.`,
    cancelled: (visit) => `Janji Anda sudah dibatalkan: ${visit}.`,
  },
};
