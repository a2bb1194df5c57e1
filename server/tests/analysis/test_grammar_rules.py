import pytest


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("I am agree with this view.", "am agree", "agree"),
        ("I'm disagree with it.", "I'm disagree", "I disagree"),
        ("We should of left.", "of", "have"),
        ("We must to act.", "must to", "must"),
        ("She can speaks French.", "speaks", "speak"),
        ("They didn’t went out.", "went", "go"),
        ("He was able to bought it.", "bought", "buy"),
        ("Walk instead of take a taxi.", "take", "taking"),
        ("We save by make less.", "make", "making"),
        ("I have never saw snow.", "saw", "seen"),
    ],
)
def test_verb_form_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("verb_form", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Everyone have a phone.", "have", "has"),
        ("Tourism matters because it create jobs.", "create", "creates"),
        ("Nobody want higher taxes.", "want", "wants"),
        ("Many people was late.", "was", "were"),
        ("I doesn't drive.", "doesn't", "don't"),
        ("We often travels by bus.", "travels", "travel"),
        ("Some people believes this.", "believes", "believe"),
        ("There is several causes.", "There is", "There are"),
    ],
)
def test_subject_verb_agreement_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("subject_verb_agreement", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Prices rised in May.", "rised", "rose"),
        ("Prices have rised.", "rised", "risen"),
        ("Our team winned.", "winned", "won"),
        ("Vaccines save lifes.", "lifes", "lives"),
        ("She has two childs.", "childs", "children"),
    ],
)
def test_irregular_form_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("irregular_form", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("They don't know nothing.", "nothing", "anything"),
    ],
)
def test_double_negative_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("double_negative", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("We need more equipments.", "equipments", "equipment"),
        ("She gave me a good advice.", "a good advice", "good advice"),
        ("We get too many homework.", "many", "much"),
    ],
)
def test_uncountable_noun_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("uncountable_noun", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("It grew in several country.", "country", "countries"),
        ("Seoul is one of the biggest city in Asia.", "city", "cities"),
        ("Every children can learn.", "children", "child"),
        ("Rents are high this days.", "this", "these"),
        ("We trade with others countries.", "others", "other"),
    ],
)
def test_singular_plural_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("singular_plural", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("It took a hour.", "a", "an"),
        ("A engineer came.", "A", "An"),
        ("It is an university.", "an", "a"),
    ],
)
def test_a_or_an_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("a_or_an", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Trains are more better.", "more better", "better"),
        ("Trains are more faster than buses.", "more faster", "faster"),
        ("It is the most biggest port.", "most biggest", "biggest"),
        ("Buses are more cheap than taxis.", "more cheap", "cheaper"),
        ("This one is gooder.", "gooder", "better"),
    ],
)
def test_comparative_form_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("comparative_form", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("It depends of the price.", "of", "on"),
        ("She is interested about art.", "about", "in"),
        ("According with the chart, it fell.", "with", "to"),
        ("He is responsible of safety.", "of", "for"),
        ("I am afraid from dogs.", "from", "of"),
        ("Pay attention on the road.", "on", "to"),
        ("In the other hand, it is slow.", "In", "On"),
        ("In my point of view, it is fair.", "In", "From"),
        ("On my opinion, it is fair.", "On", "In"),
        ("It is available in the internet.", "in", "on"),
        ("We left despite of the rain.", "despite of", "despite"),
        ("I will discuss about the causes.", "discuss about", "discuss"),
        ("They went to abroad.", "went to", "went"),
        ("I listen music daily.", "listen", "listen to"),
        ("She explained me the rule.", "explained", "explained to"),
    ],
)
def test_preposition_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("preposition", quote, suggestion)]


@pytest.mark.parametrize(
    "text",
    [
        "Does he have a car?",
        "She and he are friends.",
        "I suggest that he go home.",
        "Should schools ban phones?",
        "Doing what you can helps.",
        "The number of people is rising.",
        "He found it, so it put him off.",
        "If it were so, it need not matter.",
        "However, IT support matters.",
        "The people we vote for take power.",
        "Exercise is a must to stay fit.",
        "We could of course wait.",
        "Town A attracts visitors.",
        "Many school leavers work.",
        "More older people live alone.",
        "A European won a one-off prize by a unanimous vote.",
        "She took an MBA at a UK school.",
        "Ask at an information desk.",
    ],
)
def test_correct_text_that_resembles_an_error_is_not_annotated(list_annotations, text):
    assert list_annotations(text) == []
