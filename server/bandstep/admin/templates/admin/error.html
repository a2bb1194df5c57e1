{% extends "admin/base.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block title %}{{ title }}{% endblock %}
{% block body %}
<main class="standalone">
  <div class="empty">
    {{ ui.illustration("alert-circle", "writing") }}
    <h1>{{ title }}</h1>
    <p class="muted">{{ advice }}</p>
    <div class="row">{{ ui.link_button("Open the console", url_for("admin.overview.show_overview"), variant="primary") }}</div>
  </div>
</main>
{% endblock %}
