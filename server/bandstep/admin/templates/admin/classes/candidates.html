{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% set back_url = url_for(".show_class", class_id=school_class.id) %}
{% block title %}Add members{% endblock %}
{% block subtitle %}Tick the people to add to {{ school_class.name }}. They stay in their other classes.{% endblock %}
{% block content %}
  <section class="card">
    {{ account_tables.filter_bar([("class", "Class", "Any class", class_choices)]) if page.items or request.args }}
    {% if page.items %}
      {% call account_tables.selectable_table(page) %}
        <button class="button primary">Add to the class</button>
      {% endcall %}
    {% elif request.args %}
      {{ account_tables.no_matches() }}
    {% else %}
      {% call ui.empty_state("people", "Nobody is left to add", "Every active account is in this class already.") %}
        {{ ui.link_button("New account", url_for("admin.accounts.create_account"), "add") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
