{% extends "accounts/base.html" %}
{% block introduction %}{{ text.page_instruction }}{% endblock %}
{% block button_url %}{{ app_url }}{% endblock %}
{% block details %}
  <p style="color: #b3b3b3; font-size: 14px">{{ text.page_hint }}</p>
{% endblock %}
