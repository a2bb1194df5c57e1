{% extends "admin/layout.html" %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".show_course", course_id=course.id) if course.id else url_for(".list_courses") %}
{% block title %}{{ "Edit course" if course.id else "New course" }}{% endblock %}
{% block subtitle %}You choose its lessons and classes after saving.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    {{ forms.field(form.title, autocomplete="off") }}
    {{ forms.field(form.skill) }}
    {{ forms.submit_row("Save course", back_url) }}
  {% endcall %}
{% endblock %}
