import { ApiError, createFieldError } from '../../http/api-error.ts';

export function createLastOwnerError(): ApiError {
  return new ApiError(409, 'last_owner', {
    en: 'Your business needs at least one owner. Make someone else an owner first.',
    es: 'Tu negocio necesita al menos un propietario. Nombra antes a otra persona.',
    pt: 'Seu negócio precisa de pelo menos um proprietário. Antes, dê essa função a outra pessoa.',
    de: 'Dein Betrieb braucht mindestens einen Inhaber. Gib diese Rolle zuerst jemand anderem.',
  });
}

export function createAlreadyMemberError(): ApiError {
  return createFieldError(409, 'already_member', 'email', {
    en: 'This person is already on your team.',
    es: 'Esta persona ya está en tu equipo.',
    pt: 'Essa pessoa já está na sua equipe.',
    de: 'Diese Person ist schon in deinem Team.',
  });
}

export function createInvalidInvitationError(): ApiError {
  return createFieldError(404, 'invalid_invitation', 'code', {
    en: 'This code doesn’t work. Check it for typos, or ask for a new invitation.',
    es: 'Este código no funciona. Revísalo o pide una nueva invitación.',
    pt: 'Este código não funciona. Confira o que digitou ou peça um novo convite.',
    de: 'Dieser Code funktioniert nicht. Prüfe ihn oder bitte um eine neue Einladung.',
  });
}

export function createExpiredInvitationError(): ApiError {
  return createFieldError(410, 'invitation_expired', 'code', {
    en: 'This invitation has expired. Ask for a new one.',
    es: 'Esta invitación ha caducado. Pide una nueva.',
    pt: 'Este convite expirou. Peça um novo.',
    de: 'Diese Einladung ist abgelaufen. Bitte um eine neue.',
  });
}
