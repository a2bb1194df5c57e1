import { CourseScreen } from '@/screens/learning/CourseScreen';
import { LessonScreen } from '@/screens/learning/LessonScreen';
import { MenteeScreen } from '@/screens/mentees/MenteeScreen';
import { MaterialPickerScreen } from '@/screens/tasks/MaterialPickerScreen';
import { TaskFormScreen } from '@/screens/tasks/TaskFormScreen';
import { TaskScreen } from '@/screens/tasks/TaskScreen';

import type { RouteTable } from '../types';

export type ClassroomParams = {
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Mentee: { studentId: string };
  Task: { taskId: string };
  /** Changes the task with taskId, or assigns a new one. materialId is a lesson's or a drill's id. */
  TaskForm: { taskId?: string; materialId?: string; studentIds?: string[] } | undefined;
  MaterialPicker: undefined;
};

export const classroomRoutes: RouteTable<keyof ClassroomParams> = {
  Course: { component: CourseScreen, path: 'courses/:courseId', role: 'student' },
  Lesson: { component: LessonScreen, path: 'lessons/:lessonId' },
  Mentee: { component: MenteeScreen, path: 'mentees/:studentId', role: 'mentor' },
  Task: { component: TaskScreen, path: 'tasks/:taskId', role: 'mentor' },
  TaskForm: { component: TaskFormScreen, path: 'assign', role: 'mentor' },
  MaterialPicker: { component: MaterialPickerScreen, path: 'assign/material', role: 'mentor' },
};
