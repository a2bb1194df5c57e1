{% import "admin/macros/forms.html" as forms %}

<div class="field-grid">
  {{ forms.field(form.display_name, autocomplete="off") }}
  {{ forms.field(form.role) }}
  {{ forms.field(form.username, autocomplete="off", autocapitalize="none", spellcheck="false") }}
  {{ forms.field(form.email, autocomplete="off") }}
  {{ forms.field(form.class_id) if "class_id" in form }}
  <div class="student-only">
    {{ forms.field(form.mentor_id) }}
    {{ forms.field(form.target_band) }}
    {{ forms.field(form.test_date) }}
  </div>
</div>
