{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% set back_url = url_for(".list_accounts") %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block subtitle %}{{ account_tables.role_badges(user) }} Added on {{ user.created_at|format_school_time }}{% endblock %}
{% block content %}
  <div class="columns">
    <div class="stack">
      {% call forms.post_form(class="card padded stack") %}
        <h2>Details</h2>
        {% include "admin/accounts/fields.html" %}
        {% if mentee_count %}
          <p class="caption">Changing the role leaves {{ mentee_count|format_count("student") }} with no mentor.</p>
        {% endif %}
        {{ forms.submit_row("Save changes") }}
      {% endcall %}
      <section class="card padded stack">
        <h2>Classes</h2>
        <div class="row">
          {% for school_class in classes %}
            {{ ui.link_button(school_class.name|truncate(30), url_for("admin.classes.show_class", class_id=school_class.id), "school") }}
          {% else %}
            <p class="muted">Not in a class yet. <a href="{{ url_for('admin.classes.list_classes') }}">Open a class</a> to add members.</p>
          {% endfor %}
        </div>
      </section>
    </div>
    <div class="stack">
      {% call forms.post_form(class="card padded stack") %}
        <h2>Access</h2>
        {% call forms.confirmed_submit("Reset password", "key", "Reset this password?", url_for(".reset_password", user_id=user.id)) %}
          {{ user.display_name }} is signed out on every phone, and needs the new slip to sign in again.
        {% endcall %}
        {% if user.is_disabled %}
          <button class="button" formaction="{{ url_for('.enable_account', user_id=user.id) }}">{{ ui.icon("checkmark-circle") }}Enable account</button>
        {% else %}
          {% call forms.confirmed_submit("Disable account", "ban", "Disable this account?", url_for(".disable_account", user_id=user.id), "danger") %}
            {{ user.display_name }} can no longer use the app. Their work is kept.
            {% if mentee_count %}This leaves {{ mentee_count|format_count("student") }} with no mentor, unless you hand them over first.{% endif %}
          {% endcall %}
        {% endif %}
      {% endcall %}
      {% if user.role == "student" %}
        {% call forms.post_form(url_for("admin.privacy.export_student", user_id=user.id), "card padded stack", {"data-download": ""}) %}
          <h2>Privacy</h2>
          <button class="button">{{ ui.icon("download") }}Export data</button>
          {{ ui.link_button("Erase student", url_for("admin.privacy.erase_student", user_id=user.id), "trash", "danger") }}
        {% endcall %}
      {% elif mentee_count %}
        <section class="card padded stack">
          <h2>{{ mentee_count|format_count("student") }}</h2>
          {{ ui.link_button("See the students", url_for("admin.pairings.list_pairings", mentor=user.id), "people") }}
          {{ ui.link_button("Hand over", url_for("admin.pairings.hand_over_students", former_mentor_id=user.id), "swap-horizontal") }}
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
