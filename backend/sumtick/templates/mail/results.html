{% extends "mail/layout.html" %}
{% import "mail/theme.html" as theme %}

{% macro score_bar(percent) %}
<div class="surface" style="margin-top:10px;border-radius:6px;background:#FFFFFF">
  <div style="width:{{ percent }}%;height:12px;border-radius:6px;background:#3B6FE8"></div>
</div>
{% endmacro %}

{% macro statistic(value, label) %}
<td align="center">
  <div style="font-size:24px;font-weight:900">{{ value }}</div>
  <div class="secondary" style="{{ theme.label }}">{{ label }}</div>
</td>
{% endmacro %}

{% macro state_chip(state, count) %}
<span class="{{ state }}" style="{{ theme.state_colors[state] }};display:inline-block;margin-top:6px;padding:4px 8px;border-radius:14px;font-size:13px;white-space:nowrap">
  {{ formatting.STATE_SYMBOLS[state] }} {{ count }} {{ formatting.STATE_LABELS[state] }}
</span>
{% endmacro %}

{% macro problem_tile(problem) %}
<td class="{{ problem.state }}" align="center" style="{{ theme.state_colors[problem.state] }};padding:7px 5px;border-radius:12px;overflow-wrap:normal">
  <div style="font-size:12px;white-space:nowrap">{{ formatting.format_question(problem) }}</div>
  {% if problem.state == "corrected" and problem.given is not none %}
  <s style="font-size:12px">{{ problem.given }}</s>
  {% endif %}
  <b style="font-size:17px;font-weight:900">{{ formatting.format_latest_answer(problem) }}</b>&nbsp;
  {#- No line break separates the answer from its symbol. -#}
  <span role="img" aria-label="{{ formatting.STATE_LABELS[problem.state] }}" style="font-size:12px">{{ formatting.STATE_SYMBOLS[problem.state] }}</span>
</td>
{% endmacro %}

{% block preheader %}Shared by {{ adult_address }}.{% endblock %}

{% block content %}
{% call theme.card("hero", padding="20px") %}
  <div class="accent" style="{{ theme.label }};color:#2A55C4">{{ formatting.format_test_date(summary) }}</div>
  <h1 style="margin:4px 0 0;font-size:22px;font-weight:900"><bdi>{{ summary.first_name }}</bdi> scored</h1>
  {% call theme.table(layout="auto") %}
  <tr valign="baseline" style="font-weight:900;white-space:nowrap">
    <td style="font-size:42px">{{ summary.correct_count }}/{{ summary.settings.problem_count }}</td>
    <td class="accent" align="right" style="color:#2A55C4;font-size:24px">{{ summary.score_percent }}%</td>
  </tr>
  {% endcall %}
  {{ score_bar(summary.score_percent) }}
{% endcall %}

{% if note %}
{% call theme.card() %}
  <div class="secondary" style="{{ theme.secondary_text }}">Note from {{ adult_address }}</div>
  <div dir="auto" style="padding-top:4px">
    {% for line in note.splitlines() %}{{ line }}<br>{% endfor %}
  </div>
{% endcall %}
{% endif %}

{% call theme.card() %}
  <div style="font-size:17px;font-weight:900">{{ formatting.format_test_title(summary.settings) }}</div>
  <div class="secondary" style="{{ theme.secondary_text }}">{{ formatting.format_test_options(summary.settings) }}</div>
  <div class="surface" style="margin:12px 0;border-top:1px solid #E2E6F0"></div>
  {% call theme.table() %}
  <tr>
    {{ statistic(formatting.format_duration(summary.elapsed_seconds), "Time used") }}
    {{ statistic(summary.problems_per_minute, "Per minute") }}
  </tr>
  {% endcall %}
{% endcall %}

{% call theme.card(padding="16px 8px 8px") %}
  <div style="padding:0 8px 8px">
    <h2 class="secondary" style="{{ theme.label }};margin:0">Answers</h2>
    {% for state in formatting.STATE_LABELS if summary.count_problems(state) %}
    {{ state_chip(state, summary.count_problems(state)) }}
    {% endfor %}
  </div>
  {% call theme.table(spacing=4) %}
  {# At 320 px, a fourth column is too narrow for 400 ÷ 20 or a corrected answer. #}
  {% for row in summary.problems | batch(3) %}
  <tr>{% for problem in row %}{{ problem_tile(problem) }}{% endfor %}</tr>
  {% endfor %}
  {% endcall %}
{% endcall %}
{% endblock %}

{% block footer %}
{% if has_attachment %}A printable copy is attached.<br>{% endif %}
{{ adult_address }} sent you these results with SumTick. Reply to this email to reach them.
{% endblock %}
