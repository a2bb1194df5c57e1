import type { Course, CourseLesson } from '@/api';

export function listRemainingLessons(course: Course): CourseLesson[] {
  return course.lessons.filter((lesson) => !lesson.isDone);
}

export function countDoneLessons(course: Course): number {
  return course.lessons.length - listRemainingLessons(course).length;
}

/** Returns the first unfinished lesson after lessonId, in the first course that has one. */
export function findFollowingLesson(courses: Course[], lessonId: string): CourseLesson | undefined {
  return courses
    .filter((course) => course.lessonIds.includes(lessonId))
    .flatMap((course) => course.lessons.slice(course.lessonIds.indexOf(lessonId) + 1))
    .find((lesson) => !lesson.isDone);
}
