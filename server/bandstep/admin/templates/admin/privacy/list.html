{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/tables.html" as tables %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% block title %}Privacy{% endblock %}
{% block subtitle %}Give a student a copy of everything that Bandstep holds about them, or erase it.{% endblock %}
{% block content %}
  <section class="card">
    {{ account_tables.filter_bar() if page.items or request.args }}
    {% if page.items %}
      {% call forms.post_form(attributes={"data-download": ""}) %}
        {% call(student) tables.paged_table("Students", ["Student", "Class"], page, has_actions=true) %}
          <td>{{ ui.person(student) }}</td>
          <td>{{ student.class_names or "–" }}</td>
          <td>
            <div class="row">
              <button class="button" formaction="{{ url_for('.export_student', user_id=student.id) }}">Export</button>
              {{ ui.link_button("Erase", url_for(".erase_student", user_id=student.id), variant="danger") }}
            </div>
          </td>
        {% endcall %}
      {% endcall %}
    {% elif request.args %}
      {{ account_tables.no_matches() }}
    {% else %}
      {{ ui.empty_state("shield-checkmark", "No student data", "Once students have accounts, you can export or erase their data here.") }}
    {% endif %}
  </section>
{% endblock %}
