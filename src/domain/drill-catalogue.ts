import type { Criterion, DrillCatalogue, DrillSection, DrillSummary, Skill } from '@/api';

import { CRITERIA } from './criteria';

export type DrillCategory = 'all' | 'weak' | Skill | 'downloaded';

export interface DrillFilter {
  category: DrillCategory;
  criterion?: Criterion;
}

/** Returns the sections that have a drill matching filter, in the server's order. */
export function filterSections(
  sections: DrillSection[],
  { category, criterion }: DrillFilter,
  downloadedDrills: DrillSummary[] = [],
): DrillSection[] {
  const isInCategory = (section: DrillSection, drill: DrillSummary) => {
    if (category === 'weak') return section.isWeak;
    if (category === 'downloaded') return downloadedDrills.some(({ id }) => id === drill.id);
    return category === 'all' || category === section.skill;
  };
  return sections
    .filter((section) => criterion === undefined || section.criterion === criterion)
    .map((section) => ({
      ...section,
      drills: section.drills.filter((drill) => isInCategory(section, drill)),
    }))
    .filter((section) => section.drills.length > 0);
}

/** Selects the skill of a criterion that came from a link, and ignores an unknown criterion. */
export function resolveFilter(sections: DrillSection[], filter: DrillFilter): DrillFilter {
  const section = sections.find(({ criterion }) => criterion === filter.criterion);
  if (!section) return { category: filter.category };
  if (filter.category === 'weak' && section.isWeak) return filter;
  return { category: section.skill, criterion: section.criterion };
}

/** Returns a catalogue of downloadedDrills, for when the server's is not on the phone. */
export function buildOfflineCatalogue(downloadedDrills: DrillSummary[]): DrillCatalogue {
  const criteria = [...new Set(downloadedDrills.map((drill) => drill.weakPointTag))];
  return {
    dueItemCount: 0,
    sections: criteria.map((criterion) => ({
      criterion,
      skill: CRITERIA[criterion].skill,
      isWeak: false,
      must: false,
      drills: downloadedDrills
        .filter((drill) => drill.weakPointTag === criterion)
        // A download's result dates from the time of the download.
        .map((drill) => ({ ...drill, lastResult: null })),
    })),
  };
}
