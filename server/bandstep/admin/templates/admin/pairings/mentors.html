{% extends "admin/pairings/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(mentor) tables.paged_table("Mentors", ["Mentor", "Students"], page, has_actions=true) %}
        <td>{{ ui.person(mentor) }}</td>
        {% if mentor.mentee_count %}
          <td class="nowrap"><a href="{{ url_for('.list_pairings', mentor=mentor.id) }}">{{ mentor.mentee_count|format_count("student") }}</a></td>
          <td><div class="row">{{ ui.link_button("Hand over", url_for(".hand_over_students", former_mentor_id=mentor.id), "swap-horizontal") }}</div></td>
        {% else %}
          <td class="muted" colspan="2">No students</td>
        {% endif %}
      {% endcall %}
    {% else %}
      {% call ui.empty_state("people", "No mentors yet", "Create an account with the Mentor role for each teacher.") %}
        {{ ui.link_button("New account", url_for("admin.accounts.create_account"), "add") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
