{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% macro change_badge(change) -%}
  {% set rounded = change|round(1) -%}
  {{ ui.badge("%+.1f"|format(rounded), "primary" if rounded > 0 else "danger") if rounded else ui.badge("0.0") }}
{%- endmacro %}

{% block title %}Overview{% endblock %}
{% block subtitle %}{{ get_administrator().school.name }} · School code {{ get_administrator().school.code }} · Counted {{ overview.counted_at|format_school_time }}{% endblock %}
{% block actions %}
  {{ ui.link_button("Export progress", url_for(".export_progress"), "download") if overview.student_count }}
{% endblock %}
{% block content %}
  {% include "admin/overview/next_step.html" %}
  <div class="stats">
    {% call ui.stat("Students", overview.student_count, "people", "listening") %}
      With {{ overview.mentor_count|format_count("mentor") }}
    {% endcall %}
    {% call ui.stat("Average band", "%.1f"|format(overview.mean_band) if overview.mean_band else "–", "trending-up", "primary") %}
      {% if overview.mean_change is none %}Every band is an estimate{% else %}{{ change_badge(overview.mean_change) }} since the diagnostic{% endif %}
    {% endcall %}
    {% call ui.stat("Waiting reviews", overview.review_count, "create", "writing") %}
      {{ overview.unpaired_review_count }} from students with no mentor
    {% endcall %}
    {% call ui.stat("No mentor", overview.unpaired_count, "person-add", "speaking") %}
      {% if overview.unpaired_count %}
        <a href="{{ url_for('admin.pairings.list_pairings', mentor='none') }}">See these students</a>
      {% else %}
        Nobody is waiting for one
      {% endif %}
    {% endcall %}
  </div>
  <div class="columns">
    <section class="card">
      <div class="card-header">
        <h2>Band change by class</h2>
        <p class="caption">Estimated averages, since the diagnostic</p>
      </div>
      {% if page.items %}
        {% set scale = ([1] + page.items|map(attribute="mean_change")|select|map("abs")|list)|max %}
        {% call(item) tables.paged_table("Band change by class", ["Class", "Remeasured", "Band", "Change"], page) %}
          <td>{{ ui.linked_item(ui.tile("school"), item.name, url_for("admin.classes.show_class", class_id=item.id), item.student_count|format_count("student")) }}</td>
          <td>{{ item.remeasured_count }}</td>
          <td class="band">{{ "%.1f"|format(item.mean_band) if item.mean_band else "–" }}</td>
          <td>
            {% if item.mean_change is none %}
              <span class="caption nowrap">No remeasure yet</span>
            {% else %}
              <div class="change tone-{{ 'danger' if item.mean_change < 0 else 'primary' }}">
                {{ change_badge(item.mean_change) }}
                <progress value="{{ item.mean_change|abs }}" max="{{ scale }}" aria-hidden="true"></progress>
              </div>
            {% endif %}
          </td>
        {% endcall %}
      {% else %}
        {{ ui.empty_state("trending-up", "No classes yet", "Each class’s progress appears here once its students have remeasured.") }}
      {% endif %}
    </section>
    <section class="card padded stack">
      <h2>Students by cycle stage</h2>
      {% for stage, count in overview.count_by_stage.items() %}
        <div class="bar tone-{{ loop.cycle('listening', 'primary', 'reading', 'speaking', 'writing') }}">
          <span>{{ stage }}</span> <span class="band">{{ "{:,}".format(count) }}</span>
          <progress value="{{ count }}" max="{{ overview.student_count or 1 }}" aria-hidden="true"></progress>
        </div>
      {% endfor %}
    </section>
  </div>
{% endblock %}
