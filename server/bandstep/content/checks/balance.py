"""Checks that an option's position or length does not predict whether it is right."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from statistics import fmean

from bandstep.content.bank import QuestionBank
from bandstep.content.errors import Problem
from bandstep.content.format.enums import Interaction
from bandstep.content.format.items import KeyedItem, Option

MAX_DEVIATION_POINTS = 10
# In a smaller sample, a few items move the rate by more than the limit.
MIN_SAMPLE_SIZE = 30


def check_option_balance(bank: QuestionBank) -> Iterator[Problem]:
    """Yield each guessing strategy whose success rate, in one interaction, is far from chance."""
    deviations: defaultdict[tuple[Interaction, str], list[float]] = defaultdict(list)
    for _path, group in bank.iterate_groups():
        for item in group.keyed_items:
            for strategy, options in _list_strategies(item).items():
                deviations[item.interaction, strategy].append(_measure_deviation(item, options))
    for (interaction, strategy), sample in deviations.items():
        points = round(100 * fmean(sample), 1)
        if len(sample) >= MIN_SAMPLE_SIZE and abs(points) > MAX_DEVIATION_POINTS:
            cause = (
                f"{strategy} is right {abs(points):g} points {'above' if points > 0 else 'below'} "
                f"chance in {len(sample)} items; expected at most {MAX_DEVIATION_POINTS}."
            )
            yield Problem("all files", f"{interaction} items", cause)


def _list_strategies(item: KeyedItem) -> dict[str, list[Option]]:
    """Return, for each strategy, the options among which it picks at random."""
    if not item.options:
        return {}
    strategies = {f"Option {option.letter}": [option] for option in item.options}
    lengths = [len(option.text) for option in item.options]
    for name, length in (
        ("The longest option", max(lengths)),
        ("The shortest option", min(lengths)),
    ):
        strategies[name] = [option for option in item.options if len(option.text) == length]
    return strategies


def _measure_deviation(item: KeyedItem, options: Sequence[Option]) -> float:
    success_rate = fmean(option.letter in item.answer_key for option in options)
    return success_rate - item.answer_count / item.option_count
