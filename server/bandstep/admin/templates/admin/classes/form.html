{% extends "admin/layout.html" %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".show_class", class_id=school_class.id) if school_class else url_for(".list_classes") %}
{% block title %}{{ "Rename class" if school_class else "New class" }}{% endblock %}
{% block subtitle %}Students see this name beside their courses and tasks.{% endblock %}
{% block content %}
  {% call forms.post_form(class="card padded stack narrow") %}
    {{ forms.field(form.name, autocomplete="off") }}
    {{ forms.submit_row("Save class", back_url) }}
  {% endcall %}
{% endblock %}
