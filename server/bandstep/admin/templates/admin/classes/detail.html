{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% import "admin/macros/account_tables.html" as account_tables %}

{% set back_url = url_for(".list_classes") %}
{% block title %}{{ school_class.name }}{% endblock %}
{% block subtitle %}{{ student_count|format_count("student") }}{% endblock %}
{% block actions %}
  {{ ui.link_button("Rename", url_for(".rename_class", class_id=school_class.id), "create") }}
  {{ ui.link_button("Add members", url_for(".list_candidates", class_id=school_class.id), "person-add", "primary") }}
{% endblock %}
{% block content %}
  <div class="columns">
    <section class="card">
      {{ account_tables.filter_bar() if page.items or request.args.q }}
      {% if page.items %}
        {% call account_tables.selectable_table(page, is_compact=true) %}
          {% call forms.confirmed_submit("Remove", "close", "Remove them from this class?", url_for(".remove_members", class_id=school_class.id) ~ build_query_string(), "danger") %}
            They keep their accounts and their work, but no longer see this class’s courses.
          {% endcall %}
        {% endcall %}
      {% elif request.args.q %}
        {{ account_tables.no_matches() }}
      {% else %}
        {{ ui.empty_state("person-add", "No members yet", "Add members from your accounts, or name this class in a roster.") }}
      {% endif %}
    </section>
    <div class="stack">
      {% call forms.post_form(url_for(".assign_courses", class_id=school_class.id), "card padded stack") %}
        <h2>Courses</h2>
        {{ forms.checklist("course_id", courses) }}
        <button class="button">Save courses</button>
      {% endcall %}
      {% call forms.post_form(class="card padded stack") %}
        <h2>The whole class</h2>
        {% if student_count %}
          {{ ui.link_button("Pair with a mentor", url_for("admin.pairings.list_pairings", class=school_class.id), "swap-horizontal") }}
          {% call forms.confirmed_submit("Issue new slips", "key", "Reset the whole class’s passwords?", url_for(".reset_class_passwords", class_id=school_class.id)) %}
            This signs {{ student_count|format_count("student") }} out of the app. They need their new slips to sign in again. Mentors keep their passwords.
          {% endcall %}
        {% endif %}
        {% call forms.confirmed_submit("Delete class", "trash", "Delete this class?", url_for(".delete_class", class_id=school_class.id), "danger") %}
          Its members keep their accounts and their work, but no longer see its courses.
        {% endcall %}
      {% endcall %}
    </div>
  </div>
{% endblock %}
