import { CourseScreen } from '@/screens/learning/CourseScreen';
import { LessonScreen } from '@/screens/learning/LessonScreen';
import { MenteeScreen } from '@/screens/mentees/MenteeScreen';
import { TaskScreen } from '@/screens/tasks/TaskScreen';

import type { RouteTable } from '../types';

export type ClassroomParams = {
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Mentee: { studentId: string };
  Task: { taskId: string };
};

export const classroomRoutes: RouteTable<keyof ClassroomParams> = {
  Course: { component: CourseScreen, path: 'courses/:courseId', role: 'student' },
  Lesson: { component: LessonScreen, path: 'lessons/:lessonId' },
  Mentee: { component: MenteeScreen, path: 'mentees/:studentId', role: 'mentor' },
  Task: { component: TaskScreen, path: 'tasks/:taskId', role: 'mentor' },
};
