{% extends "admin/layout.html" %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".show_lesson", lesson_id=lesson.id) if lesson.id else url_for(".list_lessons") %}
{% block title %}{{ "Edit lesson" if lesson.id else "Write a lesson" }}{% endblock %}
{% block subtitle %}Students read it on a phone, so short paragraphs work best.{% endblock %}
{% block content %}
  <div class="columns">
    {% call forms.post_form(class="card padded stack", attributes={"data-draft": ""}) %}
      {{ forms.field(form.title, autocomplete="off") }}
      <div class="field-grid">
        {{ forms.field(form.criterion) }}
        {{ forms.field(form.minutes) }}
      </div>
      {# With maxlength, a browser would silently cut a long paste. #}
      {{ forms.field(form.text, rows=14, maxlength=false) }}
      {{ forms.field(form.drill_id) }}
      {{ forms.submit_row("Save lesson", back_url) }}
    {% endcall %}
    <section class="card">
      <div class="card-header">
        <h2>Formatting</h2>
        <p class="muted">Each line is a paragraph, unless it starts with one of these and a space.</p>
      </div>
      {% for prefix, meaning in [
        ("#", "A heading"),
        ("-", "A list item"),
        ("Example:", "An example in a box"),
        ("Note:", "Explains the example above"),
        ("Tip:", "A highlighted tip"),
      ] %}
        <div class="list-row"><code>{{ prefix }}</code>{{ meaning }}</div>
      {% endfor %}
    </section>
  </div>
{% endblock %}
