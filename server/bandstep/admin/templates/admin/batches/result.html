{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".list_batches") %}
{% block title %}{{ batch.title }}{% endblock %}
{% block subtitle %}Started on {{ batch.created_at|format_school_time }}{% endblock %}
{% block content %}
  {{ ui.notice(batch.outcome, "primary") if batch.status == "done" and batch.outcome }}
  {% if batch.status == "failed" %}
    <section class="card">
      {% call ui.empty_state("alert-circle", "Nothing was changed", batch.outcome, "danger") %}
        {{ ui.link_button("Upload again", url_for("admin.roster.upload_roster"), "cloud-upload", "primary") if batch.kind == "roster_import" }}
      {% endcall %}
    </section>
  {% elif slip_count %}
    {% call ui.hero("Ready", slip_count|format_count("slip") ~ " to print", "Passwords are shown only once, so open this when you are ready to print. It waits under Slips until " ~ expires_at|format_school_time ~ ".") %}
      {% call forms.post_form(url_for(".reveal_slips", batch_id=batch.id)) %}
        <button class="button accent">Open {{ slip_count|format_count("slip") }}</button>
      {% endcall %}
    {% endcall %}
  {% else %}
    <section class="card">
      {% call ui.empty_state("print", "No slips to open", "Passwords are shown only once. If a slip is lost, issue a new one for that account or for its whole class.") %}
        {{ ui.link_button("Choose accounts", url_for("admin.accounts.list_accounts"), "people") }}
        {{ ui.link_button("Choose a class", url_for("admin.classes.list_classes"), "school") }}
      {% endcall %}
    </section>
  {% endif %}
{% endblock %}
