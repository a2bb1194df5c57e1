import { useQuery } from '@tanstack/react-query';

import {
  type DrillCatalogue,
  type LessonSummary,
  listDrillsOptions,
  listLessonsOptions,
} from '@/api';
import type { Material } from '@/domain/materials';
import { combineQueries } from '@/lib/combine-queries';

/** Returns what a mentor can assign, by kind. */
export function useMaterials() {
  const drillsQuery = useQuery({ ...listDrillsOptions(), select: convertDrills });
  const lessonsQuery = useQuery({ ...listLessonsOptions(), select: convertLessons });
  return combineQueries({ drill: drillsQuery, lesson: lessonsQuery });
}

function convertDrills(catalogue: DrillCatalogue): Material[] {
  return catalogue.sections.flatMap(({ criterion, drills }) =>
    drills.map(({ id, title, band, estMinutes }) => ({
      kind: 'drill',
      id,
      title,
      criterion,
      band,
      minutes: estMinutes,
    })),
  );
}

function convertLessons(lessons: LessonSummary[]): Material[] {
  return lessons.map((lesson) => ({ kind: 'lesson', ...lesson }));
}
