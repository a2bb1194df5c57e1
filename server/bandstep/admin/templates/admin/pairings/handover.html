{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".list_mentors") %}
{% block title %}Hand over students{% endblock %}
{% block subtitle %}For when a mentor leaves or is away.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    <h2>From</h2>
    {{ ui.person(mentor) }}
    <h2>To</h2>
    {{ forms.select("mentor_id", "New mentor", "Choose a mentor", mentor_choices|rejectattr("0", "eq", mentor.id)) }}
    <p class="muted">The new mentor gets the reports and the waiting reviews, and {{ mentor.display_name }} loses access to them. Students can still read their old chat.</p>
    {{ forms.submit_row("Hand over " ~ mentee_count|format_count("student"), back_url) }}
  {% endcall %}
{% endblock %}
