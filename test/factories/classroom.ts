import type { Course, Lesson, MenteeSummary, Task, TaskDetail } from '@/api';

/** A lesson task that is due on 15 March 2027 in Seoul. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    title: 'Choosing precise words',
    criterion: 'writing_lexical_resource',
    minutes: 6,
    lessonId: 'lesson-1',
    drillId: null,
    courseId: 'course-1',
    className: null,
    dueDate: '2027-03-15',
    dueAt: '2027-03-15T14:59:00+00:00',
    assigneeIds: ['student-1'],
    doneBy: {},
    doneAt: null,
    ...overrides,
  };
}

export function buildTaskDetail(overrides: Partial<TaskDetail> = {}): TaskDetail {
  const progress = { doneAt: null, attemptId: null, score: null, maxScore: null };
  return {
    ...buildTask(),
    classId: null,
    assignees: [{ id: 'student-1', displayName: 'Linh Tran', ...progress }],
    ...overrides,
  };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'lesson-1',
    title: 'Choosing precise words',
    criterion: 'writing_lexical_resource',
    minutes: 6,
    isDone: false,
    blocks: [{ kind: 'paragraph', text: 'Say exactly what you mean.', items: [], note: null }],
    drill: null,
    ...overrides,
  };
}

export function buildCourse(): Course {
  const lessons = [buildLesson(), buildLesson({ id: 'lesson-2', title: 'Linking ideas' })];
  return {
    id: 'course-1',
    schoolId: 'school-1',
    classId: 'class-1',
    className: 'Evening',
    title: 'Academic Writing',
    skill: 'W',
    lessonIds: lessons.map((lesson) => lesson.id),
    lessons,
  };
}

export function buildMenteeSummary(overrides: Partial<MenteeSummary> = {}): MenteeSummary {
  return {
    id: 'student-1',
    displayName: 'Linh Tran',
    searchName: 'linh tran',
    state: 'practising',
    day: 3,
    isMarkedDue: false,
    overallBand: 6,
    bandChange: 0.5,
    attentionReasons: [],
    overdueTaskCount: 0,
    inactiveDayCount: 0,
    ...overrides,
  };
}
