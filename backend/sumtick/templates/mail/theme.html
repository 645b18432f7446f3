{# Light styles are inline, because some mail clients drop style sheets. Dark styles are in layout.html. #}
{% set font = "font-family:Nunito,ui-rounded,system-ui,Segoe UI,Roboto,Arial,sans-serif" %}
{% set secondary_text = "color:#4B5563;font-size:14px;font-weight:500" %}
{% set label = "color:#4B5563;font-size:12px;font-weight:900;letter-spacing:.6px;text-transform:uppercase" %}
{% set state_colors = {
  "correct": "background:#DCFCE7;color:#166534",
  "wrong": "background:#FEE2E2;color:#B91C1C",
  "unanswered": "background:#FEE2E2;color:#B91C1C",
  "corrected": "background:#FEF08A;color:#713F12",
} %}
{% set card_colors = {
  "surface": "background:#FFFFFF;border:1px solid #E2E6F0",
  "hero": "background:#DBEAFE;border:1px solid #B3CBF8",
} %}

{% macro table(spacing=0, layout="fixed") %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="{{ spacing }}" style="table-layout:{{ layout }};{{ font }};font-weight:700">
  {{ caller() }}
</table>
{% endmacro %}

{% macro card(variant="surface", padding="16px", align="left") %}
{% set content = caller() %}
{% call table() %}
  <tr>
    <td class="{{ variant }}" align="{{ align }}" style="{{ card_colors[variant] }};border-radius:20px;padding:{{ padding }};overflow-wrap:anywhere">
      {{ content }}
    </td>
  </tr>
  <tr><td height="12"></td></tr>
{% endcall %}
{% endmacro %}
