export interface CrmCredentials {
  /** The address of the CRM's site, without the API path. */
  baseUrl: string;
  apiKey: string;
}

export interface CrmContact {
  name: string;
  /** In E.164 format. */
  phone: string | null;
}

export type CrmErrorKind =
  /** The API key is unknown, or its role lacks a permission. */
  | 'unauthorized'
  /** A network failure, a timeout or a server error. */
  | 'unreachable'
  | 'private_address'
  /** Something other than the CRM's API answers at the address. */
  | 'wrong_address'
  /** The CRM works, but refuses this one record. */
  | 'rejected';

export class CrmError extends Error {
  readonly kind: CrmErrorKind;

  constructor(kind: CrmErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CrmError';
    this.kind = kind;
  }
}

/** Every method rejects with `CrmError`. */
export interface CrmProvider {
  /** Resolves only if the credentials allow every other method. */
  verifyCredentials(credentials: CrmCredentials): Promise<void>;
  findContactIdsByPhone(credentials: CrmCredentials, phone: string): Promise<string[]>;
  /** Returns the new contact's id. Idempotent for a `customerId`, and never merges by name. */
  createContact(
    credentials: CrmCredentials,
    customerId: string,
    contact: CrmContact,
  ): Promise<string>;
  /** False if the contact was deleted in the CRM. */
  hasContact(credentials: CrmCredentials, contactId: string): Promise<boolean>;
  /** Leaves the fields that `changes` omits as they are. */
  updateContact(
    credentials: CrmCredentials,
    contactId: string,
    changes: Partial<CrmContact>,
  ): Promise<void>;
  /** Appends plain text to the contact's history, unless it equals the latest note, as in a retry. */
  addNote(credentials: CrmCredentials, contactId: string, text: string): Promise<void>;
}
