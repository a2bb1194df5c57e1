{% extends "admin/pairings/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% block subtitle %}Tick students, then choose their mentor.{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items or request.args %}
      {{ account_tables.filter_bar([
        ("class", "Class", "Any class", class_choices),
        ("mentor", "Current mentor", "Any mentor", [("none", "No mentor")] + mentor_choices),
      ]) }}
    {% endif %}
    {% if page.items %}
      {% call account_tables.selectable_table(page) %}
        {{ forms.select("mentor_id", "New mentor", "Choose a mentor", mentor_choices) }}
        <button class="button primary">Pair</button>
        {% call forms.confirmed_submit("Unpair", "close", "Leave them with no mentor?", url_for(".unpair_students") ~ build_query_string(), "danger") %}
          Their chat becomes read-only, and their work waits for a review until they have a mentor again.
        {% endcall %}
      {% endcall %}
    {% elif request.args %}
      {{ account_tables.no_matches() }}
    {% else %}
      {% call ui.empty_state("swap-horizontal", "No students yet", "A roster with a Mentor column pairs students as it creates them.") %}
        {{ ui.link_button("Import a roster", url_for("admin.roster.upload_roster"), "cloud-upload") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
