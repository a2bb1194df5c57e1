import type { Consent } from '@/api';

/** Without overrides.granted, it is the consent of a student who has never decided. */
export function buildConsent(overrides: Partial<Consent> = {}): Consent {
  const isDecided = overrides.granted !== undefined;
  return {
    userId: 'student-1',
    kind: 'writing_ai',
    granted: false,
    textVersion: isDecided ? '1' : null,
    changedAt: isDecided ? '2027-01-02T12:00:00Z' : null,
    currentTextVersion: '1',
    ...overrides,
  };
}

/** Returns the body of GET /consents, with overrides applied to both kinds. */
export function buildConsents(overrides: Partial<Consent> = {}): Consent[] {
  return [
    buildConsent({ ...overrides, kind: 'writing_ai' }),
    buildConsent({ ...overrides, kind: 'speaking_ai' }),
  ];
}
