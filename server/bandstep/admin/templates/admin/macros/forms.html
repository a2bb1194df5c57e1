{% import "admin/macros/ui.html" as ui %}

{# The server validates, so that every error appears beside its field in the same style. #}
{% macro post_form(action=none, class=none, attributes={}) -%}
  <form method="post" novalidate{{ dict(attributes, action=action, class=class)|xmlattr }}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro field(input) -%}
  {% set message = input.errors[0] if input.errors else input.description %}
  <div class="field">
    {{ input.label }}
    {{ input(aria_invalid="true" if input.errors else false, aria_describedby=input.id ~ "-message" if message else false, **kwargs) }}
    {% if message %}
      <p class="caption{{ ' error' if input.errors }}" id="{{ input.id }}-message">{{ message }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{% macro submit_row(label, cancel_url=none, variant="") -%}
  <div class="row">
    <button class="button primary {{ variant }}">{{ label }}</button>
    {{ ui.link_button("Cancel", cancel_url) if cancel_url }}
  </div>
{%- endmacro %}

{% macro select(name, label, blank_label, choices, selected_value=none) -%}
  <select name="{{ name }}" aria-label="{{ label }}">
    <option value="">{{ blank_label }}</option>
    {{ render_options(choices, selected_value) }}
  </select>
{%- endmacro %}

{# A button whose dialog submits the enclosing form to action. The body is the dialog's text. #}
{% macro confirmed_submit(label, icon_name, question, action, variant="") -%}
  <button type="button" class="button {{ variant }}" aria-haspopup="dialog" data-opens-dialog>{{ ui.icon(icon_name) }}{{ label }}</button>
  <dialog aria-label="{{ question }}">
    <div class="stack">
      <h2>{{ question }}</h2>
      <p class="muted">{{ caller() }}</p>
      <div class="row">
        <button type="button" class="button" data-closes-dialog>Cancel</button>
        <button class="button primary {{ variant }}" formaction="{{ action }}">{{ label }}</button>
      </div>
    </div>
  </dialog>
{%- endmacro %}

{% macro checklist(name, options) -%}
  <div class="checklist">{{ render_checkboxes(name, options) }}</div>
{%- endmacro %}
