from bandstep.analysis.essay import analyze_essay

PROMPT = "Some people believe that museums should be free for all visitors. Do you agree?"
REPETITIVE_ESSAY = "Parks help us, trees help us, art helps, sport helped, pets help and I help."


def test_passage_copied_from_the_prompt_is_one_annotation(list_annotations):
    assert list_annotations("Museums should be free, for all visitors, I think.", PROMPT) == [
        ("copied_from_prompt", "Museums should be free, for all visitors", None)
    ]


def test_copied_words_are_counted():
    essay = "I believe that museums should be free for all visitors."

    assert analyze_essay(essay, PROMPT).copied_word_count == 9


def test_six_words_from_the_prompt_are_not_a_copied_passage(list_annotations):
    assert list_annotations("Museums should be free for all children.", PROMPT) == []


def test_overused_word_is_annotated_once_with_the_count_of_its_inflections():
    [annotation] = analyze_essay(REPETITIVE_ESSAY, PROMPT).annotations

    assert (annotation.rule_code, annotation.occurrence_count) == ("overused_word", 6)
    assert (annotation.start, annotation.end) == (71, 75)


def test_overused_word_is_annotated_where_no_error_is(list_annotations):
    essay = "Parks help us, trees help us, art helps, pets help, sport helped but it help."

    assert list_annotations(essay) == [
        ("overused_word", "helped", None),
        ("subject_verb_agreement", "help", "helps"),
    ]


def test_word_from_the_prompt_is_not_overused(list_annotations):
    assert list_annotations(REPETITIVE_ESSAY, "What helps people to relax?") == []


def test_function_words_and_names_are_not_overused(list_annotations):
    assert list_annotations("They were in Hanoi. " * 8) == []


def test_six_occurrences_in_a_long_essay_are_not_overuse(list_annotations):
    assert list_annotations(REPETITIVE_ESSAY + " It is as it was." * 60) == []
