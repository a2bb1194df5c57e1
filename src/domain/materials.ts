import type { Criterion, Skill, TaskDetail } from '@/api';

import { CRITERIA } from './criteria';

export type MaterialKind = 'drill' | 'lesson';

/** A lesson or a drill that a mentor can assign. */
export interface Material {
  kind: MaterialKind;
  id: string;
  title: string;
  criterion: Criterion | null;
  minutes: number;
  band?: number;
}

export interface MaterialSection {
  criterion: Criterion | null;
  data: Material[];
}

export function getTaskMaterial(task: TaskDetail): Material {
  const { lessonId, drillId, title, criterion, minutes } = task;
  const kind = lessonId ? 'lesson' : 'drill';
  return { kind, id: lessonId ?? drillId ?? '', title, criterion, minutes };
}

/** Returns the materials of skill, or of any if it is null, whose title or criterion matches. */
export function searchMaterials(
  materials: Material[],
  searchText: string,
  skill: Skill | null,
): Material[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return materials.filter(({ title, criterion }) => {
    const details = criterion && CRITERIA[criterion];
    const text = `${title} ${details?.name ?? ''}`.toLowerCase();
    return (!skill || details?.skill === skill) && words.every((word) => text.includes(word));
  });
}

/** Returns a section for each criterion that has a material. Those without one come first. */
export function groupByCriterion(materials: Material[]): MaterialSection[] {
  return [null, ...(Object.keys(CRITERIA) as Criterion[])]
    .map((criterion) => ({
      criterion,
      data: materials.filter((material) => material.criterion === criterion),
    }))
    .filter((section) => section.data.length > 0);
}
