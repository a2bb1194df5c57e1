{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% block title %}Slips{% endblock %}
{% block subtitle %}Imports and password resets of the last {{ lifetime.days }} days. Their slips can be opened once.{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items %}
      {% call(row) tables.paged_table("Imports and resets", ["Source", "Started", "Status"], page) %}
        {% set batch, slip_count = row %}
        {% set tile = ui.tile("cloud-upload", "listening") if batch.kind == "roster_import" else ui.tile("key", "writing") %}
        <td>{{ ui.linked_item(tile, batch.title, url_for(".show_batch", batch_id=batch.id), batch.outcome) }}</td>
        <td class="muted nowrap">{{ batch.created_at|format_school_time }}</td>
        <td>
          {% if batch.is_running %}{{ ui.badge("In progress", "listening") }}
          {% elif batch.status == "preview" %}{{ ui.badge("Not imported yet", "warning") }}
          {% elif batch.status == "failed" %}{{ ui.badge("Failed", "danger") }}
          {% elif slip_count %}{{ ui.badge(slip_count|format_count("slip") ~ " to print", "primary") }}
          {% else %}{{ ui.badge("Finished") }}
          {% endif %}
        </td>
      {% endcall %}
    {% else %}
      {% call ui.empty_state("print", "No slips are waiting", "New accounts and password resets put their slips here. You can also issue new slips for a whole class.") %}
        {{ ui.link_button("Choose a class", url_for("admin.classes.list_classes"), "school") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
