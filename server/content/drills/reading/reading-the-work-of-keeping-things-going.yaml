id: reading-the-work-of-keeping-things-going
title: The work of keeping things going
criterion: reading_main_ideas
band: 8
minutes: 14
summary: Trace an abstract argument through its turns and concessions.
introduction: Choose a heading for each paragraph, then answer two questions. There are more headings than you need. The
  people and places named in this passage are invented.
passage:
  - Histories of technology are, for the most part, lists of first appearances. A device enters the narrative on the day
    it is patented and leaves as soon as something newer arrives, so that the reader pictures each age as furnished entirely
    with its own inventions. Yet anyone who had walked through a city in the so-called age of steam would have been struck
    chiefly by the number of horses, and the passenger who buys a ticket with a telephone today may well be carried through
    a tunnel dug by hand. At any given moment, the world is mostly old. A chronicle of novelties describes it about as well
    as a register of births describes a population.
  - It is tempting to put the neglect of this inheritance down to shallowness, but the difficulty lies deeper. An engineer
    who builds a bridge can point to the bridge. One who spends thirty years clearing its drains can point only to a collapse
    that has not occurred, and cannot prove that it would have occurred without her. Indeed, the more conscientiously she
    works, the more the structure appears to look after itself, and the more her salary resembles an extravagance. Hers
    is among the few occupations in which excellence supplies the argument for dismissal.
  - The city of Marlstead balanced its books for nineteen consecutive years, an achievement for which its treasurer was
    decorated. Over the same period, the interval at which its water mains were renewed drifted from eighty years to three
    hundred. Had the council raised an equivalent sum from a bank, the liability would have been published and debated;
    taken from the pipes, it appeared nowhere, although it was accumulating interest at a rate no bank would have dared
    to charge. The bill was eventually presented to people who had been at primary school when the economies were made.
  - Those who do such work are commonly supposed to be following instructions that cleverer people have written. But a manual
    describes a machine as it left the factory, and no machine remains in that condition for long. It is modified, misused
    and fitted with parts intended for something else, until it fails in a manner its designers never contemplated. The
    anthropologist Teodor Maas, who spent two years among lift mechanics, found them framing hypotheses, devising tests
    and arguing over anomalies much as he had seen physicists do, with the difference that somebody was usually trapped
    between floors at the time.
  - 'Lately, observations like these have hardened into something of a movement, whose adherents speak of repair as though
    it were a virtue in itself. Here I part company with them. To maintain a thing is to vote for its continuation, and
    plenty of things do not merit the vote: the devoted care that keeps an obsolete power station running is not obviously
    a gift to posterity. Nor do people who must patch the same roof every winter generally regard the necessity as ennobling.
    Most would like a new roof.'
  - 'The more useful conclusion concerns the moment before anything exists. The price of constructing a hospital is a fraction
    of what will be spent keeping it serviceable, and most of that later expenditure is fixed, unwittingly, at the drawing
    board: by the valve sealed behind a wall, or the window that can be reached only by crane. If every proposal had to
    state who would look after it, and with what money, some handsome projects would never be started. Those that were would
    be conceived less as achievements than as undertakings, which is what they have always been.'
option_lists:
  headings:
    title: List of headings
    options:
      - Against turning a correction into a creed
      - The rewards of prudent financial management
      - The unrecognised intellectual demands of a job
      - A picture distorted by attention to beginnings
      - How poor instructions put the public at risk
      - Borrowing by another name
      - Anticipating obligations from the outset
      - Why older technology tends to last longer
      - Success that conceals its own necessity
items:
  - id: q1
    question_type: matching_headings
    difficulty_band: 7.5
    prompt: Choose the heading for paragraph A.
    option_list: headings
    answer: D
    error_type: detail_vs_main_idea
    evidence: A chronicle of novelties describes it about as well as a register of births describes a population.
    explanation: Histories that record only new things give a false picture. Old technology is said to be common, but not
      to be longer-lasting than new technology.
  - id: q2
    question_type: matching_headings
    difficulty_band: 8
    prompt: Choose the heading for paragraph B.
    option_list: headings
    answer: I
    error_type: missed_paraphrase
    evidence: the more conscientiously she works, the more the structure appears to look after itself
    explanation: Good maintenance makes itself look unnecessary. The job is undervalued here because its results are invisible,
      not because its difficulty is overlooked.
  - id: q3
    question_type: matching_headings
    difficulty_band: 8
    prompt: Choose the heading for paragraph C.
    option_list: headings
    answer: F
    error_type: missed_paraphrase
    evidence: Had the council raised an equivalent sum from a bank, the liability would have been published and debated;
      taken from the pipes, it appeared nowhere
    explanation: Delaying repairs is presented as a hidden loan that others must repay. The treasurer was rewarded, but
      the writer does not think the policy was prudent.
  - id: q4
    question_type: matching_headings
    difficulty_band: 7.5
    prompt: Choose the heading for paragraph D.
    option_list: headings
    answer: C
    error_type: detail_vs_main_idea
    evidence: found them framing hypotheses, devising tests and arguing over anomalies much as he had seen physicists do
    explanation: Mechanics are thought to follow orders but really reason like scientists. Manuals are not called poor;
      the machines simply change.
  - id: q5
    question_type: matching_headings
    difficulty_band: 8.5
    prompt: Choose the heading for paragraph E.
    option_list: headings
    answer: A
    error_type: writer_attitude
    evidence: whose adherents speak of repair as though it were a virtue in itself. Here I part company with them.
    explanation: The writer has corrected our neglect of repair but refuses to make it a fixed belief, or “creed”. Old equipment
      is mentioned, but not as something that lasts well.
  - id: q6
    question_type: matching_headings
    difficulty_band: 8
    prompt: Choose the heading for paragraph F.
    option_list: headings
    answer: G
    error_type: missed_paraphrase
    evidence: If every proposal had to state who would look after it, and with what money
    explanation: The writer wants future care to be considered at the design stage. Money is mentioned, but the point is
      about planning for duties, not the rewards of managing a budget.
  - id: q7
    question_type: single_choice
    difficulty_band: 8
    prompt: Which point do the valve and the window in paragraph F illustrate?
    options:
      - Minor components are usually the first to fail.
      - Builders often depart from the plans they are given.
      - Future costs are settled without anyone noticing.
      - Architects knowingly put appearance before access.
    answer: C
    error_type: detail_vs_main_idea
    evidence: most of that later expenditure is fixed, unwittingly, at the drawing board
    explanation: Both are design choices that make later work expensive. “Unwittingly” shows that the designers do not
      realise this, so they are not making a deliberate sacrifice.
  - id: q8
    question_type: single_choice
    difficulty_band: 8
    prompt: Which best describes the development of the argument?
    options:
      - It defines a problem, weighs two remedies and combines them.
      - It exposes a failing, assigns blame and endorses a campaign.
      - It examines a bias, resists its opposite and proposes a test.
      - It states a theory, answers its critics and makes a prediction.
    answer: C
    error_type: detail_vs_main_idea
    evidence: The more useful conclusion concerns the moment before anything exists.
    explanation: The writer explains our neglect of maintenance, refuses to worship it, and suggests a question for new
      projects. The writer parts company with the repair movement instead of endorsing it.
