{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% set back_url = url_for(".upload_roster") %}
{% block title %}Import preview{% endblock %}
{% block subtitle %}{{ batch.title }} · Nothing has been saved yet.{% endblock %}
{% block actions %}
  {% call forms.post_form(url_for(".confirm_import", batch_id=batch.id), "row") %}
    <input type="hidden" name="preview_number" value="{{ upload.preview_number }}">
    <button class="button" formaction="{{ url_for('.discard_import', batch_id=batch.id) }}">Discard</button>
    {% set account_count = upload.preview.new|length + upload.preview.changed|length %}
    {% if upload.preview.problems %}
      {{ ui.link_button("Upload the corrected file", back_url, "cloud-upload", "primary") }}
    {% elif account_count %}
      <button class="button primary">Import {{ account_count|format_count("account") }}</button>
    {% endif %}
  {% endcall %}
{% endblock %}
{% block content %}
  {% set preview = upload.preview %}
  {% if upload.preview_number > 1 %}
    {{ ui.notice("Your school’s records changed after the last preview, so nothing was imported. Check this new preview.", "warning") }}
  {% endif %}
  {% if preview.problems %}
    {{ ui.notice("Nothing can be imported until you fix " ~ preview.problems|length|format_count("error") ~ " in the file.", "danger") }}
  {% elif not preview.new and not preview.changed %}
    {{ ui.notice("Your accounts already match this file. There is nothing to import.", "primary") }}
  {% endif %}
  {% if preview.unpaired_count %}
    {{ ui.notice("This file makes a mentor a student, which leaves " ~ preview.unpaired_count|format_count("student") ~ " with no mentor.", "warning") }}
  {% endif %}
  <div class="stats">
    {% call ui.stat("New", preview.new|length, "person-add", "primary") %}Each gets a sign-in slip{% endcall %}
    {% call ui.stat("Changed", preview.changed|length, "create", "writing") %}Passwords stay the same{% endcall %}
    {% call ui.stat("Left alone", preview.unchanged|length, "checkmark-circle", "listening") %}Already up to date{% endcall %}
    {% call ui.stat("Errors", preview.problems|length, "alert-circle", "danger" if preview.problems else "muted") %}
      {{ "Listed by row and column" if preview.problems else "Every row is valid" }}
    {% endcall %}
  </div>
  {% if preview.new_class_names or preview.notes %}
    <div class="notice tone-muted">
      {{ ui.icon("bulb") }}
      <div class="notes" role="region" aria-label="Notes" tabindex="0">
        {% if preview.new_class_names %}
          <p>{{ preview.new_class_names|length|format_count("new class", "new classes") }}: {{ preview.new_class_names|join(", ") }}.</p>
        {% endif %}
        {% for note in preview.notes %}<p>{{ note }}</p>{% endfor %}
      </div>
    </div>
  {% endif %}
  <nav class="row" aria-label="Preview sections">
    {% for name, label in [("problems", "Errors"), ("new", "New"), ("changed", "Changed"), ("unchanged", "Left alone")] if preview[name] %}
      {{ ui.tab("{} · {:,}".format(label, preview[name]|length), "?section=" ~ name, name == section) }}
    {% endfor %}
  </nav>
  <section class="card">{% include "admin/roster/preview_table.html" %}</section>
{% endblock %}
