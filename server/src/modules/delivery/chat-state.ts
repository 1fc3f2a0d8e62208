/** Chat values that discard a draft in progress and leave no reply owed by the AI. */
export const NO_REPLY_OWED = {
  replyDeadline: null,
  nextReplyDeadline: null,
  leaseToken: null,
  leaseUntil: null,
} as const;

export const NO_HANDOFF = {
  needsHuman: false,
  handoffReason: null,
  handedOffAt: null,
  handoffRemindedAt: null,
} as const;
