{% extends "admin/layout.html" %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".list_accounts") %}
{% block title %}New account{% endblock %}
{% block subtitle %}Bandstep generates the password, on a slip that you can print.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    {% include "admin/accounts/fields.html" %}
    {{ forms.submit_row("Create account", back_url) }}
  {% endcall %}
{% endblock %}
