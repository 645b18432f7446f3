"""The test summary that the app sends, loaded into the dataclasses of `sumtick.summary`."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from sumtick.schemas.base import CamelCaseSchema
from sumtick.schemas.fields import BoundedInteger, BoundedList, Text
from sumtick.summary import Operation, Problem, ProblemState, Settings, Summary

MAX_NAME_LENGTH = 20
MIN_PROBLEM_COUNT = 5
MAX_PROBLEM_COUNT = 100
MAX_OPERAND = 20
MAX_GIVEN_ANSWER = 9999
MIN_TIMER_SECONDS = 60
MAX_TIMER_SECONDS = 600
MAX_ELAPSED_SECONDS = 365 * 24 * 60 * 60


class SettingsSchema(CamelCaseSchema):
    operation = fields.Enum(Operation, by_value=fields.String, required=True)
    problem_count = BoundedInteger(MIN_PROBLEM_COUNT, MAX_PROBLEM_COUNT)
    min_operand = BoundedInteger(0, MAX_OPERAND)
    max_operand = BoundedInteger(0, MAX_OPERAND)
    timer_seconds = BoundedInteger(MIN_TIMER_SECONDS, MAX_TIMER_SECONDS, allow_none=True)
    instant_feedback = fields.Boolean(required=True, truthy={True}, falsy={False})

    @validates_schema
    def validate_operand_range(self, values: dict[str, Any], **_kwargs: Any) -> None:
        minimum, maximum = values["min_operand"], values["max_operand"]
        if minimum > maximum:
            raise ValidationError(f"Must not exceed maxOperand ({maximum}).", "minOperand")

    @post_load
    def build_settings(self, values: dict[str, Any], **_kwargs: Any) -> Settings:
        return Settings(**values)


class ProblemSchema(CamelCaseSchema):
    a = BoundedInteger(0, MAX_OPERAND**2, metadata={"description": "First operand, as shown."})
    b = BoundedInteger(0, MAX_OPERAND, metadata={"description": "Second operand, as shown."})
    op = fields.Enum(Operation, by_value=fields.String, required=True)
    given = BoundedInteger(
        0, MAX_GIVEN_ANSWER, allow_none=True, metadata={"description": "The first answer."}
    )
    state = fields.Enum(ProblemState, by_value=fields.String, required=True)

    @validates_schema
    def validate_arithmetic(self, values: dict[str, Any], **_kwargs: Any) -> None:
        problem = Problem(**values)
        if problem.op is Operation.DIV and (problem.b == 0 or problem.a % problem.b != 0):
            raise ValidationError(f"Must be a divisor of a ({problem.a}).", "b")
        if problem.op is Operation.SUB and problem.b > problem.a:
            raise ValidationError(f"Must not exceed a ({problem.a}).", "b")
        if (problem.state is ProblemState.CORRECT) != (problem.given == problem.answer):
            raise ValidationError(
                f"Must be correct if and only if given is {problem.answer}.", "state"
            )
        if problem.state is ProblemState.UNANSWERED and problem.given is not None:
            raise ValidationError("Must be null when state is unanswered.", "given")

    @post_load
    def build_problem(self, values: dict[str, Any], **_kwargs: Any) -> Problem:
        return Problem(**values)


class SummarySchema(CamelCaseSchema):
    first_name = Text(required=True, validate=validate.Length(1, MAX_NAME_LENGTH))
    test_date = fields.Date(required=True)
    settings = fields.Nested(SettingsSchema, required=True)
    correct_count = BoundedInteger(0, MAX_PROBLEM_COUNT)
    elapsed_seconds = BoundedInteger(0, MAX_ELAPSED_SECONDS)
    problems = BoundedList(fields.Nested(ProblemSchema), MIN_PROBLEM_COUNT, MAX_PROBLEM_COUNT)

    @validates_schema
    def validate_counts(self, values: dict[str, Any], **_kwargs: Any) -> None:
        summary = Summary(**values)
        problem_count = summary.settings.problem_count
        if len(summary.problems) != problem_count:
            raise ValidationError(
                f"Length must equal settings.problemCount ({problem_count}).", "problems"
            )
        correct_count = summary.count_problems(ProblemState.CORRECT)
        if summary.correct_count != correct_count:
            raise ValidationError(
                f"Must equal the number of correct problems ({correct_count}).", "correctCount"
            )

    @post_load
    def build_summary(self, values: dict[str, Any], **_kwargs: Any) -> Summary:
        return Summary(**values)
