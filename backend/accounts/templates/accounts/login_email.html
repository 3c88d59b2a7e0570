{% extends "accounts/base.html" %}
{% block introduction %}{{ text.link_instruction }}{% endblock %}
{% block button_url %}{{ login_url }}{% endblock %}
{% block details %}
  <p>{{ text.code_instruction }}</p>
  <p dir="ltr" style="margin: 0; color: #fff; font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
  <p style="margin-top: 28px; color: #b3b3b3; font-size: 14px">{{ text.expiry_notice }}</p>
{% endblock %}
