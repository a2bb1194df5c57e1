{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% set back_url = url_for(".list_batches") %}
{% block title %}{{ batch.title }}{% endblock %}
{% block subtitle %}Started on {{ batch.created_at|format_school_time }}{% endblock %}
{% block content %}
  <section class="card empty tone-primary" aria-live="polite" data-progress>
    {% if progress.total_count %}
      {{ ui.illustration("key") }}
      <h2>Creating passwords</h2>
      <progress value="{{ progress.hashed_count }}" max="{{ progress.total_count }}" aria-label="Passwords created"></progress>
      <strong>{{ "{:,} of {:,}".format(progress.hashed_count, progress.total_count) }}</strong>
    {% else %}
      {{ ui.illustration("document-text") }}
      <h2>{{ "Reading the file…" if batch.status == "reading" else "Preparing the changes…" }}</h2>
    {% endif %}
    <p class="muted">You can close this page. The work continues, and its result waits for you under Slips.</p>
  </section>
{% endblock %}
