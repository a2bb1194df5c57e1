import type { Consent, ConsentKind, Skill } from '@/api';

/** The version of the consent text in the locales. Raise it together with the server's. */
export const CONSENT_TEXT_VERSION = '1';

export const SKILL_BY_CONSENT_KIND: Record<ConsentKind, Skill> = {
  writing_ai: 'W',
  speaking_ai: 'S',
};

export function findSkillConsent(consents: Consent[], skill: Skill): Consent | undefined {
  return consents.find(({ kind }) => SKILL_BY_CONSENT_KIND[kind] === skill);
}

/** Returns whether the student has yet to decide on the current text, and this app has that text. */
export function isOfferDue({ textVersion, currentTextVersion }: Consent): boolean {
  return textVersion !== currentTextVersion && currentTextVersion === CONSENT_TEXT_VERSION;
}
