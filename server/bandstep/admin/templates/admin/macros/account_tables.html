{# The field names are the ones that accounts/search.py reads. #}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/tables.html" as tables %}

{# Each of filters is (name, label, blank_label, choices). #}
{% macro filter_bar(filters=[]) -%}
  <form class="row filters" role="search">
    <div class="search">
      {{ ui.icon("search") }}
      <input type="search" name="q" value="{{ request.args.q }}" placeholder="Name or username" aria-label="Name or username">
    </div>
    {% for name, label, blank_label, choices in filters %}
      {{ forms.select(name, label, blank_label, choices, request.args.get(name)) }}
    {% endfor %}
    <button class="button">Search</button>
  </form>
{%- endmacro %}

{% macro no_matches() -%}
  {% call ui.empty_state("search", "Nobody matches", "Check the spelling, or search with fewer filters.") %}
    {{ ui.link_button("Clear the search", request.path) }}
  {% endcall %}
{%- endmacro %}

{# The body holds the buttons that act on the ticked accounts. #}
{% macro selectable_table(page, is_compact=false) -%}
  {% set buttons = caller() %}
  {% set page_box %}<label class="check"><input type="checkbox" aria-label="Select everyone on this page" data-page-box></label>{% endset %}
  {% set headers = [page_box, "Name", "Role", "Mentor"] + ([] if is_compact else ["Class", "Target"]) %}
  {% call forms.post_form(attributes={"data-selection": "", "autocomplete": "off"}) %}
    {# As the form's default button, this stops Enter from skipping a confirmation. #}
    <button hidden disabled></button>
    {% call(account) tables.paged_table("Accounts", headers, page) %}
      <td><label class="check"><input type="checkbox" name="user_id" value="{{ account.id }}" aria-label="Select {{ account.display_name }}"></label></td>
      <td>{{ ui.person(account) }}</td>
      <td>{{ role_badges(account) }}</td>
      <td>{{ account.mentor_name or (ui.badge("No mentor", "warning") if account.role == "student" else "–") }}</td>
      {% if not is_compact %}
        <td>{{ account.class_names or "–" }}</td>
        <td>{% if account.role == "student" %}<span class="band">{{ account.target_band }}</span>{% else %}–{% endif %}</td>
      {% endif %}
    {% endcall %}
    <div class="row selection-bar">
      <div class="row">
        <strong aria-live="polite" data-selected-count></strong>
        {% if page.page_count > 1 %}
          <label class="check"><input type="checkbox" name="all_pages" value="{{ page.total_count }}">Select all {{ page.total_count|format_count("account") }}</label>
        {% endif %}
      </div>
      <div class="row">{{ buttons }}</div>
    </div>
  {% endcall %}
{%- endmacro %}

{% macro role_badges(account) -%}
  {{ ui.badge("Mentor", "reading") if account.role == "mentor" else ui.badge("Student") }}
  {{ ui.badge("Disabled", "danger") if account.is_disabled }}
{%- endmacro %}
