import re

import pytest
from markupsafe import Markup

from tests.support.builders import build_problem, build_summary
from tests.support.mail import get_body

GMAIL_CLIPPING_BYTES = 102_000
MIXED_PROBLEMS = [
    build_problem(a=400, b=20, op="div", given=20),
    build_problem(a=40, b=20, op="sub", given=0, state="wrong"),
    build_problem(a=6, b=7, op="mul", given=None, state="unanswered"),
    build_problem(a=9, b=6, given=16, state="corrected"),
    build_problem(a=1, b=2, given=None, state="corrected"),
]


@pytest.fixture
def deliver_message(adult_client, run_queued_tasks, smtp_server):
    def deliver_message(**overrides):
        adult_client.send_email(**overrides)
        run_queued_tasks()
        [message] = smtp_server.messages
        return message

    return deliver_message


def test_message_names_the_adults_verified_address(deliver_message):
    message = deliver_message()

    assert message["From"] == "SumTick <mail@sumtick.example>"
    assert message["Reply-To"] == "adult@example.com"
    assert "adult@example.com sent you these results" in get_body(message, "html")


def test_plain_text_has_the_whole_summary(deliver_message):
    message = deliver_message(summary=build_summary(MIXED_PROBLEMS), note=" Faster\r\ntoday! ")

    assert get_body(message).splitlines() == [
        "Mia scored 1/5 (20%) in addition",
        "",
        "Note from adult@example.com:",
        "Faster",
        "today!",
        "",
        "January 8, 2027",
        "Addition, 0 to 10",
        "5 problems · 2:00 timer · feedback on",
        "Time used: 1:14",
        "Problems per minute: 2.4",
        "",
        "Answers",
        "✓ 400 ÷ 20 = 20 (right)",
        "✕ 40 − 20 = 0 (wrong)",
        "✕ 6 × 7 = — (blank)",
        "✎ 9 + 6 = 15 (corrected, first answer 16)",
        "✎ 1 + 2 = 3 (corrected, first answer blank)",
        "",
        "adult@example.com sent you these results with SumTick. Reply to this email to reach them.",
    ]


def test_html_shows_each_problem_with_its_color_and_symbol(deliver_message):
    html = get_body(deliver_message(summary=build_summary(MIXED_PROBLEMS)), "html")

    tiles = re.findall(r'align="center" style="background:(#\w+)[^>]*>(.*?)</td>', html, re.DOTALL)

    assert [(color, Markup(content).striptags()) for color, content in tiles] == [
        ("#DCFCE7", "400 ÷ 20 20\N{NBSP}✓"),
        ("#FEE2E2", "40 − 20 0\N{NBSP}✕"),
        ("#FEE2E2", "6 × 7 —\N{NBSP}✕"),
        ("#FEF08A", "9 + 6 16 15\N{NBSP}✎"),
        ("#FEF08A", "1 + 2 3\N{NBSP}✎"),
    ]


def test_html_has_three_problems_per_row(deliver_message):
    html = get_body(deliver_message(summary=build_summary(MIXED_PROBLEMS)), "html")

    tile_counts = [row.count('role="img"') for row in html.split("<tr>") if 'role="img"' in row]

    assert tile_counts == [3, 2]


def test_html_strikes_the_first_answer_of_a_corrected_problem(deliver_message):
    html = get_body(deliver_message(summary=build_summary(MIXED_PROBLEMS)), "html")

    assert re.findall(r"<s [^>]*>(.*?)</s>", html) == ["16"]


def test_html_escapes_the_name_and_the_note(deliver_message):
    message = deliver_message(summary=build_summary(firstName="<i>Mia"), note="<i>{{ 7 * 7 }}")

    html = get_body(message, "html")

    assert "<i>" not in html
    assert "&lt;i&gt;Mia" in html
    assert "&lt;i&gt;{{ 7 * 7 }}" in html


@pytest.mark.parametrize("first_name", ["Zoë", "👩\u200d🚀" * 6, "ليلى", "=?utf-8?q?a=0Ab:c?="])
def test_subject_keeps_the_name_as_text(deliver_message, first_name):
    message = deliver_message(summary=build_summary(firstName=first_name))

    assert message["Subject"] == f"{first_name} scored 5/5 (100%) in addition"


def test_score_percent_rounds_half_up(deliver_message):
    problems = [build_problem()] + [build_problem(given=1, state="wrong")] * 39

    message = deliver_message(summary=build_summary(problems))

    assert message["Subject"] == "Mia scored 1/40 (3%) in addition"


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_text"),
    [
        (0, "no timer · feedback on\nTime used: 0:00\nProblems per minute: 0.0"),
        (240, "no timer · feedback on\nTime used: 4:00\nProblems per minute: 1.3"),
        (7325, "no timer · feedback on\nTime used: 2:02:05\nProblems per minute: 0.0"),
    ],
)
def test_untimed_test_shows_its_duration_and_rate(deliver_message, elapsed_seconds, expected_text):
    summary = build_summary(elapsedSeconds=elapsed_seconds)
    summary["settings"]["timerSeconds"] = None

    assert expected_text in get_body(deliver_message(summary=summary))


def test_long_note_is_sent_as_short_ascii_lines(deliver_message, smtp_server):
    message = deliver_message(note="🦊" * 500)

    [raw_message] = smtp_server.raw_messages
    assert raw_message.isascii()
    assert max(len(line) for line in raw_message.split(b"\r\n")) <= 998
    assert "🦊" * 500 in get_body(message)


def test_html_of_100_problems_is_below_gmails_clipping_size(deliver_message):
    problems = [build_problem(given=9999, state="corrected")] * 100

    message = deliver_message(summary=build_summary(problems), note="🦊" * 500)

    assert len(get_body(message, "html").encode()) < GMAIL_CLIPPING_BYTES
