{% extends "admin/layout.html" %}
{% import "admin/macros/forms.html" as forms %}

{% block title %}Your password{% endblock %}
{% block subtitle %}Changing it signs you out of every other browser.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    {{ forms.field(form.current_password, autocomplete="current-password") }}
    {{ forms.field(form.new_password, autocomplete="new-password") }}
    {{ forms.field(form.repeated_password, autocomplete="new-password") }}
    {{ forms.submit_row("Change password") }}
  {% endcall %}
{% endblock %}
