{% extends "admin/base.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% block body %}
{% set administrator = get_administrator() %}
<a class="button skip-link" href="#content">Skip to the content</a>
<div class="shell">
  <aside class="sidebar">
    <div class="sidebar-content">
      <div class="brand">
        {{ ui.logo(42) }}
        <div><strong>Bandstep</strong><p class="caption">{{ administrator.school.name }}</p></div>
      </div>
      <nav aria-label="Console">
        {% for area, view, icon_name, label in [
          ("overview", "show_overview", "grid", "Overview"),
          ("accounts", "list_accounts", "people", "Accounts"),
          ("classes", "list_classes", "school", "Classes"),
          ("pairings", "list_pairings", "swap-horizontal", "Pairings"),
          ("courses", "list_courses", "library", "Courses"),
          ("lessons", "list_lessons", "document-text", "Lessons"),
          ("roster", "upload_roster", "cloud-upload", "Roster import"),
          ("batches", "list_batches", "print", "Slips"),
          ("privacy", "list_students", "shield-checkmark", "Privacy"),
          ("audit", "list_entries", "time", "Audit log"),
        ] %}
          <a class="nav-link" href="{{ url_for('admin.%s.%s' % (area, view)) }}"
             {%- if request.blueprint == "admin." ~ area %} aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
        {% endfor %}
      </nav>
      <div class="sidebar-footer">
        <p class="caption">Signed in as {{ administrator.display_name }}</p>
        <a class="nav-link" href="{{ url_for('admin.administrators.change_password') }}">{{ ui.icon("key") }}Your password</a>
        {% call forms.post_form(url_for("admin.administrators.sign_out")) %}
          <button class="nav-link">{{ ui.icon("log-out") }}Sign out</button>
        {% endcall %}
      </div>
    </div>
  </aside>
  <main class="page" id="content">
    <header class="page-header">
      <div class="media">
        {% if back_url is defined %}
          <a class="icon-button" href="{{ back_url }}" aria-label="Back">{{ ui.icon("arrow-back") }}</a>
        {% endif %}
        <div>
          <h1>{{ self.title() }}</h1>
          <p class="muted">{% block subtitle %}{% endblock %}</p>
        </div>
      </div>
      <div class="row">{% block actions %}{% endblock %}</div>
    </header>
    {% for category, message in get_flashed_messages(with_categories=true) %}
      {{ ui.notice(message, {"error": "danger", "warning": "warning"}.get(category, "primary")) }}
    {% endfor %}
    {% block content required %}{% endblock %}
  </main>
</div>
{% endblock %}
