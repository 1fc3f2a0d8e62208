/** Returns the id of a row in tableName. */
export type GetRowId = (tableName: string) => string;

interface ForeignRequest {
  /** Defaults to the other business's row in the table that the path's first segment names. */
  pathId?: string;
  query?: Record<string, string>;
  body?: object;
  /** An id that only filters a list may yield an empty list instead of 404. */
  isFilter?: boolean;
}

const DATE = '2027-01-20';
const STARTS_AT = `${DATE}T10:00:00Z`;
const ENDS_AT = `${DATE}T11:00:00Z`;

/**
 * By operationId: valid requests that each contain one id of another business.
 * An operation that takes only a path id needs no entry.
 */
export function createForeignRequests(
  getOwnId: GetRowId,
  getForeignId: GetRowId,
): Record<string, ForeignRequest[]> {
  const ownVisit = {
    customerId: getOwnId('customers'),
    serviceId: getOwnId('services'),
    specialistId: getOwnId('specialists'),
    startsAt: STARTS_AT,
  };
  const ownSlotQuery = { serviceId: getOwnId('services'), date: DATE };
  return {
    approveFaqSuggestion: [{ body: { question: 'Do you sell gift cards?', answer: 'Yes.' } }],
    cancelVisit: [{ body: {} }],
    completeVisits: [{ body: { visitIds: [getForeignId('visits')] } }],
    createChannelTemplate: [
      {
        body: {
          name: 'greeting',
          language: 'en',
          category: 'utility',
          body: 'Hello from the salon.',
          exampleParameters: [],
        },
      },
    ],
    createIssueReport: [
      {
        body: {
          category: 'bug',
          text: 'The list is not current',
          screenshotFileId: getForeignId('files'),
        },
      },
    ],
    // The ids in a sandbox state are only compared with the business's own services and visits.
    createSandboxReply: [],
    createService: [
      { body: { name: 'Trim', durationMinutes: 30, specialistIds: [getForeignId('specialists')] } },
    ],
    createSpecialist: [{ body: { name: 'Leo', serviceIds: [getForeignId('services')] } }],
    createTimeOff: [
      { body: { specialistId: getForeignId('specialists'), startsAt: STARTS_AT, endsAt: ENDS_AT } },
    ],
    createVisit: [
      { body: { ...ownVisit, customerId: getForeignId('customers') } },
      { body: { ...ownVisit, serviceId: getForeignId('services') } },
      { body: { ...ownVisit, specialistId: getForeignId('specialists') } },
    ],
    linkCustomer: [
      { body: { targetCustomerId: getOwnId('customers') } },
      { pathId: getOwnId('customers'), body: { targetCustomerId: getForeignId('customers') } },
    ],
    listChats: [{ isFilter: true, query: { channelId: getForeignId('channels') } }],
    listFollowUpJobs: [{ isFilter: true, query: { chatId: getForeignId('chats') } }],
    listSlots: [
      { query: { ...ownSlotQuery, serviceId: getForeignId('services') } },
      { query: { ...ownSlotQuery, specialistId: getForeignId('specialists') }, isFilter: true },
      { query: { ...ownSlotQuery, visitId: getForeignId('visits') } },
    ],
    listVisits: [
      {
        isFilter: true,
        query: {
          from: '2027-01-19T00:00:00Z',
          to: ENDS_AT,
          specialistId: getForeignId('specialists'),
        },
      },
    ],
    moveVisit: [
      { body: { specialistId: getOwnId('specialists'), startsAt: STARTS_AT } },
      {
        pathId: getOwnId('visits'),
        body: { specialistId: getForeignId('specialists'), startsAt: STARTS_AT },
      },
    ],
    removeMember: [{ pathId: getForeignId('users') }],
    sendMessage: [
      { body: { body: 'Hello' } },
      { pathId: getOwnId('chats'), body: { fileId: getForeignId('files') } },
    ],
    sendTemplateMessage: [{ body: { name: 'greeting', language: 'en', parameters: [] } }],
    updateChat: [{ body: { needsHuman: true } }],
    updateCustomer: [{ body: { notes: 'Prefers mornings' } }],
    updateFaq: [{ body: { answer: 'Yes.' } }],
    updateFollowUpRule: [{ body: { enabled: false } }],
    updateMember: [{ pathId: getForeignId('users'), body: { role: 'owner' } }],
    updateService: [
      { body: { name: 'Trim' } },
      { pathId: getOwnId('services'), body: { specialistIds: [getForeignId('specialists')] } },
    ],
    updateSpecialist: [
      { body: { name: 'Leo' } },
      { pathId: getOwnId('specialists'), body: { serviceIds: [getForeignId('services')] } },
    ],
    updateVisit: [{ body: { status: 'confirmed' } }],
  };
}
