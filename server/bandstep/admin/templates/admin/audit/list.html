{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block title %}Audit log{% endblock %}
{% block subtitle %}Every change by an administrator, in {{ get_administrator().school.time_zone }} time.{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(entry) tables.paged_table("Changes", ["When", "Administrator", "Change", "Account"], page) %}
        <td class="muted nowrap">{{ entry.created_at|format_school_time }}</td>
        <td>{{ entry.administrator_name }}</td>
        <td><strong>{{ entry.description }}</strong></td>
        <td>{% if entry.user_id %}<a href="{{ url_for('admin.accounts.edit_account', user_id=entry.user_id) }}">{{ entry.user_name }}</a>{% else %}–{% endif %}</td>
      {% endcall %}
    {% else %}
      {{ ui.empty_state("time", "No changes yet", "Imports, edits, password resets and erasures are listed here.") }}
    {% endif %}
  </section>
{% endblock %}
