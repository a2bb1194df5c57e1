{% extends "admin/base.html" %}
{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}

{% block title %}Sign in{% endblock %}
{% block body %}
<main class="sign-in">
  <div class="hero">
    {{ ui.logo_steps(class="watermark") }}
    {{ ui.logo_steps(width=64, height=64) }}
    <strong>Bandstep</strong>
    <p>Your school’s accounts, classes and progress in one place.</p>
  </div>
  {% call forms.post_form(class="stack") %}
    <div>
      <h1>School console</h1>
      <p class="muted">Sign in with your administrator account.</p>
    </div>
    {% for message in form.form_errors %}{{ ui.notice(message, "danger") }}{% endfor %}
    {{ forms.field(form.school_code, autocapitalize="characters", autocomplete="organization", spellcheck="false") }}
    {{ forms.field(form.username, autocapitalize="none", autocomplete="username", spellcheck="false") }}
    {{ forms.field(form.password, autocomplete="current-password") }}
    <button class="button primary">Sign in</button>
    <p class="caption">Forgot your password? The person who runs your Bandstep server can reset it. Students and mentors sign in to the phone app.</p>
  {% endcall %}
</main>
{% endblock %}
