{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".list_lessons") %}
{% block title %}{{ lesson.title }}{% endblock %}
{% block subtitle %}{{ ui.owner_badge(lesson) }} {{ ui.lesson_caption(lesson) }}{% endblock %}
{% block actions %}
  {% if lesson.school_id %}
    {{ ui.link_button("Edit", url_for(".edit_lesson", lesson_id=lesson.id), "create") }}
    {% call forms.post_form() %}
      {% call forms.confirmed_submit("Delete", "trash", "Delete this lesson?", url_for(".delete_lesson", lesson_id=lesson.id), "danger") %}
        It disappears from every course. Students who already have it as a task can still finish it.
      {% endcall %}
    {% endcall %}
  {% endif %}
{% endblock %}
{% block content %}
  <article class="card padded stack narrow lesson">
    {% for block in lesson.blocks %}
      {% if block.kind == "heading" %}
        <h2>{{ block.text }}</h2>
      {% elif block.kind == "list" %}
        <ul>{% for item in block.items %}<li>{{ item }}</li>{% endfor %}</ul>
      {% elif block.kind == "example" %}
        <div class="example"><p>{{ block.text }}</p>{% if block.note %}<p class="muted">{{ block.note }}</p>{% endif %}</div>
      {% elif block.kind == "tip" %}
        <div class="notice tone-warning">{{ ui.icon("bulb") }}<p>{{ block.text }}</p></div>
      {% else %}
        <p>{{ block.text }}</p>
      {% endif %}
    {% endfor %}
    {% if lesson.drill %}<p class="caption">Practised with the drill “{{ lesson.drill.title }}”.</p>{% endif %}
  </article>
{% endblock %}
