{% import "admin/macros/ui.html" as ui %}

{% if not overview.student_count %}
  {% call ui.hero("Next step", "Add your students", "Upload the spreadsheet that you already have. Bandstep creates the accounts, classes and pairings, and a sign-in slip for each person.") %}
    {{ ui.link_button("Import a roster", url_for("admin.roster.upload_roster"), variant="accent") }}
  {% endcall %}
{% elif has_waiting_slips %}
  {% call ui.hero("Next step", "Print the sign-in slips", "New passwords are waiting to be handed out.") %}
    {{ ui.link_button("Go to the slips", url_for("admin.batches.list_batches"), variant="accent") }}
  {% endcall %}
{% elif not has_assigned_course %}
  {% call ui.hero("Next step", "Give a class its first course", "There is a starter course for each skill, ready to assign.") %}
    {{ ui.link_button("Choose a course", url_for("admin.courses.list_courses"), variant="accent") }}
  {% endcall %}
{% elif overview.unpaired_count %}
  {% call ui.hero("Next step", "Find a mentor for " ~ overview.unpaired_count|format_count("student"), "Essays and recordings wait for a review until their student has a mentor.") %}
    {{ ui.link_button("Pair students", url_for("admin.pairings.list_pairings", mentor="none"), variant="accent") }}
  {% endcall %}
{% endif %}
