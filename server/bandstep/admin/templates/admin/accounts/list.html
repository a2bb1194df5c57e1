{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% block title %}Accounts{% endblock %}
{% block subtitle %}The students and mentors who can use the app.{% endblock %}
{% block actions %}{{ ui.link_button("New account", url_for(".create_account"), "add", "primary") }}{% endblock %}
{% block content %}
  <section class="card">
    {% if page.items or request.args %}
      {{ account_tables.filter_bar([
        ("role", "Role", "Any role", [("student", "Students"), ("mentor", "Mentors")]),
        ("class", "Class", "Any class", class_choices),
        ("status", "Status", "Any status", [("active", "Active"), ("disabled", "Disabled")]),
      ]) }}
    {% endif %}
    {% if page.items %}
      {% call account_tables.selectable_table(page) %}
        {% call forms.confirmed_submit("Issue new slips", "key", "Reset the selected passwords?", url_for(".reset_selected_passwords") ~ build_query_string()) %}
          Everyone you selected is signed out of the app, and needs their new slip to sign in again.
        {% endcall %}
        {% call forms.confirmed_submit("Disable", "ban", "Disable the selected accounts?", url_for(".disable_selected_accounts") ~ build_query_string(), "danger") %}
          They can no longer use the app, and their work is kept. A mentor’s students are left with no mentor.
        {% endcall %}
      {% endcall %}
    {% elif request.args %}
      {{ account_tables.no_matches() }}
    {% else %}
      {% call ui.empty_state("people", "No accounts yet", "The quickest way to add everyone is to import a spreadsheet.") %}
        {{ ui.link_button("Import a roster", url_for("admin.roster.upload_roster"), "cloud-upload") }}
      {% endcall %}
    {% endif %}
  </section>
{% endblock %}
