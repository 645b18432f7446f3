"""The summary of a finished test, and its arithmetic."""

import operator
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum, auto


class Operation(StrEnum):
    ADD = auto()
    SUB = auto()
    MUL = auto()
    DIV = auto()


class ProblemState(StrEnum):
    UNANSWERED = auto()
    CORRECT = auto()
    WRONG = auto()
    CORRECTED = auto()


OPERATORS = {
    Operation.ADD: operator.add,
    Operation.SUB: operator.sub,
    Operation.MUL: operator.mul,
    Operation.DIV: operator.floordiv,
}


def round_half_up(value: float, step: str) -> Decimal:
    """Round as JavaScript does in the app. The built-in `round` rounds halves to even."""
    return Decimal(value).quantize(Decimal(step), ROUND_HALF_UP)


@dataclass(frozen=True)
class Settings:
    operation: Operation
    problem_count: int
    min_operand: int
    max_operand: int
    timer_seconds: int | None
    instant_feedback: bool


@dataclass(frozen=True)
class Problem:
    a: int
    b: int
    op: Operation
    given: int | None
    state: ProblemState

    @property
    def answer(self) -> int:
        return int(OPERATORS[self.op](self.a, self.b))


@dataclass(frozen=True)
class Summary:
    first_name: str
    test_date: date
    settings: Settings
    correct_count: int
    elapsed_seconds: int
    problems: list[Problem]

    @property
    def score_percent(self) -> Decimal:
        return round_half_up(100 * self.correct_count / self.settings.problem_count, step="1")

    @property
    def problems_per_minute(self) -> Decimal:
        if self.elapsed_seconds == 0:
            return Decimal("0.0")
        answered_count = sum(problem.given is not None for problem in self.problems)
        return round_half_up(60 * answered_count / self.elapsed_seconds, step="0.1")

    def count_problems(self, state: ProblemState) -> int:
        return sum(problem.state == state for problem in self.problems)
