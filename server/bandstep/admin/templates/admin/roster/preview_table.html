{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/tables.html" as tables %}

{% macro row_cell(item) -%}
  <td><strong>{{ item.row_number }}</strong>{% if item.sheet_name %} <p class="caption">{{ item.sheet_name }}</p>{% endif %}</td>
{%- endmacro %}

{% macro account_cell(account) -%}
  <td>
    <strong>{{ account.display_name }}</strong> {{ ui.badge("Stays disabled", "danger") if account.is_disabled }}
    <p class="caption">{{ account.username }}</p>
  </td>
{%- endmacro %}

{% if section == "problems" %}
  {% call(problem) tables.paged_table("Errors", ["Row", "Column", "What to fix"], page) %}
    {{ row_cell(problem) }}
    <td>{{ ui.badge(problem.column_label, "danger") }}</td>
    <td>{{ problem.message }}</td>
  {% endcall %}
{% elif section == "new" %}
  {% set columns = ["Role", "Class", "Mentor", "Target band", "Test date", "Email"] %}
  {% call(account) tables.paged_table("New accounts", ["Row", "Account"] + columns, page) %}
    {{ row_cell(account) }}
    {{ account_cell(account) }}
    {% for column in columns %}<td>{{ account.texts[column] or "–" }}</td> {% endfor %}
  {% endcall %}
{% else %}
  {% call(account) tables.paged_table("Existing accounts", ["Row", "Account", "Changes"], page) %}
    {{ row_cell(account) }}
    {{ account_cell(account) }}
    <td>
      {% for column, old_text, new_text in account.changes %}
        <p><span class="muted">{{ column }}: {{ old_text or "none" }} →</span> <strong>{{ new_text or "none" }}</strong></p>
      {% else %}
        <span class="muted">None</span>
      {% endfor %}
    </td>
  {% endcall %}
{% endif %}
