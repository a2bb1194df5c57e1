{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block title %}Sign-in slips{% endblock %}
{% block subtitle %}{{ slips|length|format_count("slip") }}, by class and name.{% endblock %}
{% block actions %}<button class="button primary" data-prints>{{ ui.icon("print") }}Print</button>{% endblock %}
{% block content %}
  {% set school = get_administrator().school %}
  {% set logo = ui.logo(36) %}
  {{ ui.notice("Print these now. Once you leave this page, the passwords cannot be shown again.", "warning") }}
  <div class="slips">
    {% for slip in slips %}
      <article class="slip">
        <div class="media">
          {{ logo }}
          <div>
            <h2>{{ slip.display_name }}</h2>
            <p class="caption">{{ school.name }}{{ " · " ~ slip.class_names if slip.class_names }}</p>
          </div>
        </div>
        <dl>
          <dt class="caption">School code</dt><dd>{{ school.code }}</dd>
          <dt class="caption">Username</dt><dd>{{ slip.username }}</dd>
          <dt class="caption">Password</dt><dd>{{ slip.password }}</dd>
        </dl>
        <p class="caption">Install Bandstep on your phone, choose your language and sign in. Keep this slip private. If you lose it, ask your school.</p>
      </article>
    {% endfor %}
  </div>
{% endblock %}
