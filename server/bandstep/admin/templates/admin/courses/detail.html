{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{# The button is disabled if there is no lesson to act on. #}
{% macro lesson_button(label, icon_name, endpoint, lesson) -%}
  <button class="icon-button" aria-label="{{ label }}" title="{{ label }}"
          {%- if lesson %} formaction="{{ url_for(endpoint, course_id=course.id, lesson_id=lesson.id) }}"{% else %} disabled{% endif %}>{{ ui.icon(icon_name) }}</button>
{%- endmacro %}

{% set back_url = url_for(".list_courses") %}
{% block title %}{{ course.title }}{% endblock %}
{% block subtitle %}{{ ui.owner_badge(course) }} {{ course.lessons|length|format_count("lesson") }} · {{ course.lessons|sum("minutes") }} min{% endblock %}
{% block actions %}
  {% if course.school_id %}
    {{ ui.link_button("Edit", url_for(".edit_course", course_id=course.id), "create") }}
    {% call forms.post_form() %}
      {% call forms.confirmed_submit("Delete", "trash", "Delete this course?", url_for(".delete_course", course_id=course.id), "danger") %}
        It disappears from every class. Its lessons, and students’ progress in them, are kept.
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  <div class="columns">
    {% call forms.post_form(class="stack") %}
      <section class="card">
        <div class="card-header"><h2>Lessons, in order</h2></div>
        {% for lesson in course.lessons %}
          <div class="list-row">
            {{ ui.lesson_item(lesson) }}
            {% if course.school_id %}
              <div class="row">
                {{ lesson_button("Move up: " ~ lesson.title, "arrow-up", ".move_lesson_up", none if loop.first else lesson) }}
                {{ lesson_button("Move down: " ~ lesson.title, "arrow-down", ".move_lesson_up", loop.nextitem) }}
                {{ lesson_button("Remove: " ~ lesson.title, "close", ".remove_lesson", lesson) }}
              </div>
            {% endif %}
          </div>
        {% else %}
          {{ ui.empty_state("document-text", "No lessons yet", "Add lessons from the list below. Students see the course once it has one.") }}
        {% endfor %}
      </section>
      {% if addable_lessons %}
        <section class="card">
          <div class="card-header">
            <h2>Add lessons</h2>
            <a href="{{ url_for('admin.lessons.create_lesson') }}">Write your own</a>
          </div>
          {% for lesson in addable_lessons %}
            <div class="list-row">{{ ui.lesson_item(lesson) }}{{ lesson_button("Add: " ~ lesson.title, "add", ".add_lesson", lesson) }}</div>
          {% endfor %}
        </section>
      {% endif %}
    {% endcall %}
    {% call forms.post_form(url_for(".assign_classes", course_id=course.id), "card padded stack") %}
      <h2>Classes that take it</h2>
      {% if classes %}
        {{ forms.checklist("class_id", classes) }}
        <button class="button primary">Save classes</button>
      {% else %}
        <p class="muted">Students get their courses through a class, and there is none yet.</p>
        {{ ui.link_button("New class", url_for("admin.classes.create_class"), "add") }}
      {% endif %}
    {% endcall %}
  </div>
{% endblock %}
