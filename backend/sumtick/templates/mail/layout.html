{% import "mail/theme.html" as theme %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no, date=no">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0F1117 !important; color: #E8ECF4 !important; }
        .surface { background: #1A1D2B !important; border-color: #2A2E42 !important; }
        .hero { background: #1C2E6B !important; border-color: #243E8A !important; }
        .accent { color: #93B4FF !important; }
        .secondary { color: #9CA3AF !important; }
        .correct { background: #12351F !important; color: #86EFAC !important; }
        .wrong, .unanswered { background: #421A1D !important; color: #FCA5A5 !important; }
        .corrected { background: #F7C948 !important; color: #111827 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin:0;background:#F0F2F8">
    <div style="display:none">{% block preheader %}{% endblock %}</div>
    <div class="page" style="padding:16px 12px 24px;background:#F0F2F8;color:#111827;{{ theme.font }};font-size:16px;font-weight:700;line-height:1.35">
      <div style="max-width:520px;margin:0 auto">
        <div style="padding:0 4px 14px;font-size:22px;font-weight:900">
          <img src="{{ config.PUBLIC_URL }}/static/logo.png" alt="" width="40" height="40" style="vertical-align:middle">
          <span style="vertical-align:middle">SumTick</span>
        </div>
        {% block content %}{% endblock %}
        <div class="secondary" style="{{ theme.secondary_text }};padding:4px 12px;text-align:center;overflow-wrap:anywhere">
          {% block footer %}{% endblock %}
        </div>
      </div>
    </div>
  </body>
</html>
