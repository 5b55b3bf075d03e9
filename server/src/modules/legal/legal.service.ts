import type { Settings } from '../../settings.js';
import { childSafety } from './documents/child-safety.js';
import { contact, createContactSection } from './documents/contact.js';
import { credits } from './documents/credits.js';
import { deleteAccount } from './documents/delete-account.js';
import { privacy } from './documents/privacy.js';
import { terms } from './documents/terms.js';
import type { LegalDocument, LegalSlug } from './legal.schemas.js';

/** The one source of the text that both the app and the public pages show. */
export function getLegalDocuments(settings: Settings): Record<LegalSlug, LegalDocument> {
  const addContactSection = (document: LegalDocument) => ({
    ...document,
    sections: [...document.sections, createContactSection(settings.SUPPORT_EMAIL)],
  });
  return {
    terms: addContactSection(terms),
    privacy: addContactSection(privacy),
    'child-safety': addContactSection(childSafety),
    contact: addContactSection(contact),
    credits,
    'delete-account': deleteAccount,
  };
}
