"""Converts a lowercase word to another form. None means that the conversion does not apply."""

from lemminflect import getAllInflections, getAllLemmas

from bandstep.analysis.dictionary import is_english_word

# Penn Treebank tags, as lemminflect takes them.
_THIRD_PERSON = "VBZ"
_PAST_TENSE = "VBD"
_PAST_PARTICIPLE = "VBN"
_GERUND = "VBG"
_PLURAL = "NNS"
_COMPARATIVE = "JJR"


def get_lemma(word: str) -> str:
    """Return the dictionary form of a verb or noun, and any other word unchanged."""
    return (*_get_lemmas(word, "VERB"), *_get_lemmas(word, "NOUN"), word)[0]


def convert_to_base_verb(word: str) -> str | None:
    lemmas = _get_lemmas(word, "VERB")
    return lemmas[0] if lemmas and word not in lemmas else None


def convert_from_third_person(word: str) -> str | None:
    verb = convert_to_base_verb(word)
    return verb if verb and _get_form(verb, _THIRD_PERSON) == word else None


def convert_to_third_person(word: str) -> str | None:
    """Skip a word that may also be a past tense ("put", "found"), a modal or an adverb."""
    is_modal = word in ("can", "will", "dare", "be")
    is_past_tense = _get_lemmas(word, "VERB") != (word,) or word in _get_forms(word, _PAST_TENSE)
    if is_modal or is_past_tense or _get_lemmas(word, "ADV"):
        return None
    return _get_form(word, _THIRD_PERSON)


def convert_to_gerund(verb: str) -> str | None:
    return _get_form(verb, _GERUND)


def convert_to_past_participle(verb: str) -> str | None:
    return _get_form(get_lemma(verb), _PAST_PARTICIPLE)


def convert_to_plural(noun: str) -> str | None:
    return "people" if noun == "person" else _get_form(noun, _PLURAL)


def convert_to_singular(noun: str) -> str | None:
    return next(iter(_get_lemmas(noun, "NOUN")), None)


def convert_to_comparative(phrase: str) -> str | None:
    """Convert "more easy" to "easier"."""
    return _get_form(phrase.removeprefix("more "), _COMPARATIVE)


def correct_past_tense(word: str) -> str | None:
    """Convert "choosed" to "chose"."""
    return _correct_regularized_verb(word, _PAST_TENSE)


def correct_past_participle(word: str) -> str | None:
    """Convert "choosed" to "chosen"."""
    return _correct_regularized_verb(word, _PAST_PARTICIPLE)


def _correct_regularized_verb(word: str, tag: str) -> str | None:
    if is_english_word(word):
        return None
    stem = word.removesuffix("ed")
    undoubled_stem = stem[:-1] if stem[-1] == stem[-2] else stem
    for verb in (f"{stem}e", stem, undoubled_stem):
        if form := _get_form(verb, tag):
            return None if form.endswith("ed") else form
    return None


def _get_lemmas(word: str, part_of_speech: str) -> tuple[str, ...]:
    return tuple(getAllLemmas(word).get(part_of_speech, ()))


def _get_forms(lemma: str, tag: str) -> tuple[str, ...]:
    return tuple(getAllInflections(lemma).get(tag, ()))


def _get_form(lemma: str, tag: str) -> str | None:
    return next(iter(_get_forms(lemma, tag)), None)
