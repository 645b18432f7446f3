{% extends "mail/layout.html" %}
{% import "mail/theme.html" as theme %}

{% block preheader %}Your link and code work for {{ lifetime_minutes }} minutes.{% endblock %}

{% block content %}
{% call theme.card("hero", padding="28px 20px 24px", align="center") %}
  <h1 style="margin:0;font-size:28px;font-weight:900">Sign in to SumTick</h1>
  <p class="accent" style="margin:6px 0 20px;color:#2A55C4">Tap the button on the device where you asked to sign in.</p>
  <a href="{{ link }}" style="display:block;padding:15px;border-radius:16px;border-bottom:4px solid #2A52B8;background:#3B6FE8;color:#FFFFFF;font-size:18px;font-weight:900;text-decoration:none">Sign in</a>
{% endcall %}

{% call theme.card(padding="20px 16px", align="center") %}
  <div class="secondary" style="{{ theme.label }}">SumTick is on another device?</div>
  <div style="padding:6px 0;font-size:34px;font-weight:900;letter-spacing:3px;white-space:nowrap">{{ code }}</div>
  <div class="secondary" style="{{ theme.secondary_text }}">Type this code into the app. Don’t share it.</div>
{% endcall %}
{% endblock %}

{% block footer %}
Use the link or the code once, within {{ lifetime_minutes }} minutes.
If you didn’t ask to sign in, you can ignore this email.
{% endblock %}
