{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block title %}Classes{% endblock %}
{% block subtitle %}Students see the courses of their classes.{% endblock %}
{% block actions %}{{ ui.link_button("New class", url_for(".create_class"), "add", "primary") }}{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(row) tables.paged_table("Classes", ["Class", "Members", "Courses"], page) %}
        <td>{{ ui.linked_item(ui.tile("school"), row.name, url_for(".show_class", class_id=row.id)) }}</td>
        <td class="band">{{ row.member_count }}</td>
        <td>{{ ui.badge(row.course_count|format_count("course"), "primary") if row.course_count else ui.badge("No course", "warning") }}</td>
      {% endcall %}
    {% else %}
      {% call ui.empty_state("school", "No classes yet", "Create one here, or import a roster with a Class column.") %}
        {{ ui.link_button("Import a roster", url_for("admin.roster.upload_roster"), "cloud-upload") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
