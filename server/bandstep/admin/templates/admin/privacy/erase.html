{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".list_students") %}
{% block title %}Erase a student{% endblock %}
{% block subtitle %}To stop someone signing in but keep their work, disable the account instead.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    {{ ui.person(student) }}
    {{ ui.notice("This cannot be undone. If the student wants a copy of their data, export it first.", "danger") }}
    <div>
      <strong>This deletes</strong>
      <ul class="muted">
        <li>the account and its consent history</li>
        <li>every diagnostic, remeasure, report, drill result and task</li>
        <li>every essay and recording, with its feedback</li>
        <li>the whole chat, including the mentor’s messages</li>
      </ul>
    </div>
    {{ forms.field(form.confirmation, autocomplete="off", autocapitalize="none", spellcheck="false") }}
    {{ forms.submit_row("Erase permanently", back_url, "danger") }}
  {% endcall %}
{% endblock %}
