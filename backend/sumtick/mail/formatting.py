"""Wording and symbols shared by the HTML and plain text templates."""

import unicodedata

from sumtick.summary import Operation, Problem, ProblemState, Settings, Summary

BLANK_ANSWER = "—"
# Unicode letters, combining marks and numbers.
FILENAME_CATEGORIES = ("L", "M", "N")
OPERATION_NAMES = {
    Operation.ADD: "Addition",
    Operation.SUB: "Subtraction",
    Operation.MUL: "Multiplication",
    Operation.DIV: "Division",
}
OPERATION_SYMBOLS = {Operation.ADD: "+", Operation.SUB: "−", Operation.MUL: "×", Operation.DIV: "÷"}
STATE_LABELS = {
    ProblemState.CORRECT: "right",
    ProblemState.WRONG: "wrong",
    ProblemState.UNANSWERED: "blank",
    ProblemState.CORRECTED: "corrected",
}
STATE_SYMBOLS = {
    ProblemState.CORRECT: "✓",
    ProblemState.WRONG: "✕",
    ProblemState.UNANSWERED: "✕",
    ProblemState.CORRECTED: "✎",
}


def format_code(code: str) -> str:
    return f"{code[:4]} {code[4:]}"


def format_duration(total_seconds: int) -> str:
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"


def format_question(problem: Problem) -> str:
    return f"{problem.a} {OPERATION_SYMBOLS[problem.op]} {problem.b}"


def format_latest_answer(problem: Problem) -> str:
    if problem.state is ProblemState.CORRECTED:
        return str(problem.answer)
    return BLANK_ANSWER if problem.given is None else str(problem.given)


def format_problem_line(problem: Problem) -> str:
    label = STATE_LABELS[problem.state]
    if problem.state is ProblemState.CORRECTED:
        first_answer = "blank" if problem.given is None else problem.given
        label += f", first answer {first_answer}"
    equation = f"{format_question(problem)} = {format_latest_answer(problem)}"
    return f"{STATE_SYMBOLS[problem.state]} {equation} ({label})"


def format_test_date(summary: Summary) -> str:
    return f"{summary.test_date:%B} {summary.test_date.day}, {summary.test_date.year}"


def format_test_title(settings: Settings) -> str:
    operation_name = OPERATION_NAMES[settings.operation]
    return f"{operation_name}, {settings.min_operand} to {settings.max_operand}"


def format_test_options(settings: Settings) -> str:
    timer = format_duration(settings.timer_seconds) if settings.timer_seconds else "no"
    feedback = "on" if settings.instant_feedback else "off"
    return f"{settings.problem_count} problems · {timer} timer · feedback {feedback}"


def format_subject(summary: Summary) -> str:
    score = f"{summary.correct_count}/{summary.settings.problem_count} ({summary.score_percent}%)"
    operation_name = OPERATION_NAMES[summary.settings.operation].lower()
    return f"{summary.first_name} scored {score} in {operation_name}"


def format_pdf_filename(summary: Summary) -> str:
    """Keep the first name in its own script, which Werkzeug's `secure_filename` would erase."""
    sanitized_name = "".join(
        character if unicodedata.category(character).startswith(FILENAME_CATEGORIES) else " "
        for character in summary.first_name
    )
    return "_".join(["SumTick", *sanitized_name.split(), f"{summary.test_date}.pdf"])
