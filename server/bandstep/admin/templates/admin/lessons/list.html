{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block title %}Lessons{% endblock %}
{% block subtitle %}Short readings for your courses. Mentors can also set them as tasks.{% endblock %}
{% block actions %}{{ ui.link_button("Write a lesson", url_for(".create_lesson"), "add", "primary") }}{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(row) tables.paged_table("Lessons", ["Lesson", "Skill", "Source"], page) %}
        <td>{{ ui.lesson_item(row.Lesson) }}</td>
        <td>{{ row.Lesson.criterion.skill.display_name if row.Lesson.criterion else "–" }}</td>
        <td>{{ ui.owner_badge(row.Lesson) }}</td>
      {% endcall %}
    {% else %}
      {{ ui.empty_state("document-text", "No lessons yet", "Write one, then add it to a course.") }}
    {% endif %}
  </section>
{% endblock %}
