import { useQuery } from '@tanstack/react-query';

import { listCoursesOptions } from '@/api';

import { useUnsentCompletionTimes } from './useLessons';

/** Returns the student's courses. A lesson whose completion is still unsent is done. */
export function useCourses() {
  const unsentTimes = useUnsentCompletionTimes();
  return useQuery({
    ...listCoursesOptions(),
    select: (courses) =>
      courses.map((course) => ({
        ...course,
        lessons: course.lessons.map((lesson) => ({
          ...lesson,
          isDone: lesson.isDone || unsentTimes.has(lesson.id),
        })),
      })),
  });
}
