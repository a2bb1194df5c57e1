{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block title %}Courses{% endblock %}
{% block subtitle %}Assign a starter course to a class, or build your own from lessons.{% endblock %}
{% block actions %}{{ ui.link_button("New course", url_for(".create_course"), "add", "primary") }}{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(row) tables.paged_table("Courses", ["Course", "Source", "Taken by"], page) %}
        {% set course, lesson_count, class_count = row %}
        <td>{{ ui.linked_item(ui.skill_tile(course.skill), course.title, url_for(".show_course", course_id=course.id), lesson_count|format_count("lesson")) }}</td>
        <td>{{ ui.owner_badge(course) }}</td>
        <td class="nowrap">{% if class_count %}{{ class_count|format_count("class", "classes") }}{% else %}<span class="muted">No class yet</span>{% endif %}</td>
      {% endcall %}
    {% else %}
      {{ ui.empty_state("library", "No courses yet", "Create a course, then add lessons to it.") }}
    {% endif %}
  </section>
{% endblock %}
