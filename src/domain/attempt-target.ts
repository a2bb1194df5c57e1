import type { AttemptKind, ItemGroup } from '@/api';

/** What a practice attempt answers: a whole drill, or its items that are scheduled again. */
export interface AttemptTarget {
  kind: Exclude<AttemptKind, 'assessment'>;
  drillId: string;
  versionId: string;
  group: ItemGroup;
  rewriteOfId?: string;
}

/** A drill, each rewrite of it, and its scheduled items have separate drafts. */
export function buildDraftKey({
  kind,
  drillId,
  rewriteOfId,
}: Pick<AttemptTarget, 'kind' | 'drillId' | 'rewriteOfId'>): string {
  return [kind, drillId, rewriteOfId].filter(Boolean).join(':');
}
