<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} · Bandstep</title>
    <link rel="icon" href="{{ build_static_url('logo.svg') }}">
    <link rel="stylesheet" href="{{ build_static_url('console.css') }}">
    <script type="module" src="{{ build_static_url('console.js') }}"></script>
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
