{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% block title %}Roster import{% endblock %}
{% block subtitle %}Create or update up to 5,000 accounts from one spreadsheet.{% endblock %}
{% block actions %}{{ ui.link_button("Download the template", url_for(".download_template"), "download") }}{% endblock %}
{% block content %}
  <div class="columns">
    <div class="stack">
      {% call forms.post_form(class="card padded stack", attributes={"enctype": "multipart/form-data"}) %}
        <div class="media">
          {{ ui.tile("cloud-upload") }}
          <div><h2>Upload your spreadsheet</h2><p class="caption">.xlsx or .csv, up to 5 MB</p></div>
        </div>
        {{ forms.field(form.file) }}
        {{ forms.submit_row("Preview the import") }}
      {% endcall %}
      <section class="card">
        <div class="card-header"><h2>Columns</h2><p class="caption">In any order. Other columns are ignored.</p></div>
        <div class="table-scroll" role="region" aria-label="Columns" tabindex="0">
          <table>
            <thead><tr><th scope="col">Header</th><th scope="col">Example</th><th scope="col">Notes</th></tr></thead>
            <tbody>
              {% for header, example, note in [
                ("Username", "linh.tran", "Required. A student number works too."),
                ("Name", "Linh Tran", "Required for a new account."),
                ("Role", "student", "Or mentor. The default is student."),
                ("Class", "Evening", "Created if new. Separate several with ;"),
                ("Mentor", "emma.walsh", "A mentor in the file or in the school."),
                ("Target band", "7.0", "4.0 to 9.0. The default is 6.5."),
                ("Test date", "2027-03-20", "20 March 2027 works too."),
                ("Email", "linh@example.com", "For notifications only."),
              ] %}
                <tr><td class="nowrap"><strong>{{ header }}</strong></td><td><code>{{ example }}</code></td><td class="muted">{{ note }}</td></tr>
              {% endfor %}
            </tbody>
          </table>
        </div>
      </section>
    </div>
    <section class="card padded stack">
      <h2>How it works</h2>
      {% for title, text in [
        ("Preview", "See every change and error first. Nothing is saved yet."),
        ("Import", "Either every row is imported, or none is."),
        ("Print slips", "Each new account gets a slip with its password."),
      ] %}
        <div class="media">
          <span class="avatar tone-primary">{{ loop.index }}</span>
          <div><strong>{{ title }}</strong><p class="caption">{{ text }}</p></div>
        </div>
      {% endfor %}
      <h2>Importing again is safe</h2>
      <p class="muted">Accounts are matched by username and keep their passwords. A blank cell keeps the current value, and nobody is removed from a class.</p>
    </section>
  </div>
{% endblock %}
