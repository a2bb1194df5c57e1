from dev.factories.attempts import KEYED_DRILL_ID, complete_drill
from dev.factories.courses import LESSON_ID, assign_courses, assign_task, complete_lesson
from dev.factories.cycles import advance_to_cycle
from dev.factories.schools import create_class, create_student
from tests.support.queries import count_read_queries


def add_class(mentor, students, course_slug):
    """Give students a class with a course and three tasks. Return the last task."""
    school_class = create_class(mentor.school, students, course_slug)
    assign_courses(school_class, [course_slug])
    assign_task(mentor, school_class, LESSON_ID, due_in_days=-1)
    assign_task(mentor, school_class, KEYED_DRILL_ID)
    for student in students:
        complete_lesson(student)
        complete_drill(student, KEYED_DRILL_ID)
    return assign_task(mentor, students)


def test_query_counts_do_not_depend_on_row_counts(
    school, mentor, student, mentor_client, student_client
):
    def count_all_queries(task):
        mentor_paths = ["/assigned-tasks", "/classes", "/mentees", "/shared-weak-points"]
        mentor_paths += [f"/mentees/{student.id}", f"/tasks/{task.id}"]
        return [count_read_queries(mentor_client, path) for path in mentor_paths] + [
            count_read_queries(student_client, path) for path in ["/courses", "/home", "/tasks"]
        ]

    advance_to_cycle(student)
    students = [student]
    first_counts = count_all_queries(add_class(mentor, students, "academic-writing"))

    for name, course_slug in [("Jiho Park", "academic-reading"), ("Yui Sato", "academic-speaking")]:
        students.append(create_student(school, name, mentor=mentor))
        advance_to_cycle(students[-1])
        task = add_class(mentor, students, course_slug)

    assert count_all_queries(task) == first_counts
