{% extends "admin/layout.html" %}
{% import "admin/macros/ui.html" as ui %}

{% block title %}Pairings{% endblock %}
{% block subtitle %}A mentor sees their students’ reports, reviews their work and chats with them.{% endblock %}
{% block actions %}
  {{ ui.tab("Students", url_for(".list_pairings"), request.endpoint == "admin.pairings.list_pairings") }}
  {{ ui.tab("Mentors", url_for(".list_mentors"), request.endpoint == "admin.pairings.list_mentors") }}
{% endblock %}
