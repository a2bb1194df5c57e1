groups:
  - id: remeasure-2-reading-1
    title: The town that turned down its lights
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - Ten years ago, the mountain town of Brenna had a money problem. Its nine hundred street lamps were old, and the
        electricity for them cost more than the library and the swimming pool together. The council had to spend less, but
        it did not want to close either building. An engineer, Tomas Vidal, suggested looking at the lamps instead. He showed
        that a third of their light went straight up into the sky.
      - Over the next two years, three changes were made. Each lamp was given a metal cover, which sends the light down
        to the pavement. The bright white bulbs were replaced with softer orange ones. Finally, the lamps in quiet streets
        were set to switch off at midnight. Those on the main road and outside the hospital still stay on until morning.
      - Not everyone liked the plan. Older residents were afraid of falling in the dark, and shop owners expected more burglaries.
        Parents worried about teenagers walking home late. More than five hundred people signed a letter against it, led
        by a baker named Rosa Lind. In reply, the council painted the edges of all public steps white and promised to check
        the police records every month. So far, there has been no increase in crime.
      - The town's electricity bill has fallen by sixty per cent, but there have been other results that nobody planned.
        Bats have returned to the church tower. Many people say that they sleep better. Above all, on a clear night it is
        now possible to see thousands of stars from the main square. After a photograph of the sky over Brenna appeared
        in a national magazine, visitors began to arrive. The two hotels, which used to close from November to March, now
        stay open all year.
      - Every October, the town holds a star festival and turns off almost every light for one evening. Vidal, who has now
        retired, sets up his telescope in the school playground. Rosa Lind sells star-shaped biscuits to the crowds. Last
        year she wrote to the council again. This time, she asked whether the lamp outside her house could be switched off
        an hour earlier.
    option_lists:
      headings:
        title: List of headings
        options:
          - Plans to protect local wildlife
          - Some unexpected benefits
          - How to photograph the stars
          - A new hospital for the town
          - What was done to the lamps
    items:
      - id: q1
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: Choose the heading for paragraph B.
        option_list: headings
        answer: E
        error_type: detail_vs_main_idea
        evidence: Over the next two years, three changes were made.
        explanation: The paragraph lists three changes to the lamps. The hospital is only a place where lamps stay on.
      - id: q2
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 5.5
        prompt: Choose the heading for paragraph D.
        option_list: headings
        answer: B
        error_type: detail_vs_main_idea
        evidence: there have been other results that nobody planned
        explanation: Bats, sleep, stars and visitors are good results that “nobody planned”. The bats are one example, and
          there was no plan to protect them.
      - id: q3
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: What colour are the new bulbs?
        accepted_answers:
          - orange
        max_word_count: 1
        error_type: wrong_location
        evidence: The bright white bulbs were replaced with softer orange ones.
        explanation: The new bulbs are orange. White was the colour of the old ones.
      - id: q4
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5.5
        prompt: To prevent falls, the council made the town's ___ easier to see.
        accepted_answers:
          - (public) steps
          - steps' edges
          - step edges
        max_word_count: 2
        error_type: missed_paraphrase
        evidence: the council painted the edges of all public steps white
        explanation: White edges make steps easier to see in the dark. The pavement is mentioned earlier, but not in the
          reply to fears about falling.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: Some lamps in Brenna are left on all night.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: Those on the main road and outside the hospital still stay on until morning.
        explanation: “Until morning” means all night. Only the lamps in quiet streets go off at midnight.
      - id: q6
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5.5
        prompt: The picture in the national magazine was taken by a resident of Brenna.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: After a photograph of the sky over Brenna appeared in a national magazine
        explanation: We know what the photograph showed and where it appeared. We are not told who took it.
      - id: q7
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: What does the information about the hotels suggest?
        options:
          - Guests dislike the dark streets.
          - Tourists now come in winter.
          - Rooms have become cheaper.
          - A third hotel will open soon.
        answer: B
        error_type: unsupported_inference
        evidence: The two hotels, which used to close from November to March, now stay open all year.
        explanation: Hotels stay open only if they have guests, so people must now visit in those months. Nothing is said
          about prices or a new hotel.
      - id: q8
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5.5
        prompt: What can we understand about Rosa Lind today?
        options:
          - She would like more darkness near her home.
          - She would like the festival to last longer.
          - She is worried about the safety of her shop.
          - She thinks that the council ignored her.
        answer: A
        error_type: writer_attitude
        evidence: This time, she asked whether the lamp outside her house could be switched off an hour earlier.
        explanation: She asks for her lamp to go off earlier, so she wants more darkness. Her protest against the plan was
          years ago.
  - id: remeasure-2-reading-2
    title: Who invented it?
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - Every child in Harbury Vale learns that the rotary grain dryer was invented there in 1868 by Josiah Crewe, who conceived
        it while watching his wife turn chestnuts in a pan. The episode is commemorated by a statue. It appears nowhere,
        however, in the eleven volumes of Crewe's diary, which find room for the price of his bootlaces, and is first recorded
        in a brochure issued by his company some twenty years after his death.
      - The historian Amara Nwosu has identified five other people who built broadly similar machines between 1865 and 1870,
        none of whom seems to have known of the rest. This is less of a coincidence than it appears. Cheap sheet steel had
        just become available; the railways had begun refusing damp grain, which rotted in their wagons; and a succession
        of wet harvests had made the matter urgent. A device that could scarcely have been built in 1855, and would have
        found no buyers if it had, was by 1865 lying in the path of any competent mechanic.
      - Nor was the machine of 1868 much good. It scorched about a fifth of what passed through it and occasionally caught
        fire. Over the following thirty years its fuel consumption was cut by three quarters, through scores of adjustments
        made by the mill hands who operated it and passed on freely when they changed employers. None of these was patented,
        and few can be attached to a name. In economic terms, Nwosu calculates, they were together worth several times the
        original invention.
      - 'Why, then, does Crewe alone survive? Partly because the patent system, obliged to award ownership to somebody,
        converts a narrow lead into an absolute one: his application arrived nine days before a rival''s. But the law only
        reinforces a preference that is already there. A gradual convergence of steel prices and freight regulations cannot
        be cast in bronze or recounted to a class of seven-year-olds. What is remembered is determined less by what happened
        than by what can conveniently be told.'
      - It would be easy to conclude that individuals are irrelevant, and Nwosu sometimes comes close to doing so. Yet to
        say that something would have been invented anyway is not to say when, and to a farmer whose crop was rotting, a
        delay of even two seasons was hardly a detail. The real objection to the heroic account is practical. Governments
        that believe it spend their money on prizes for exceptional people, and neglect the technical colleges and open
        exchange of knowledge that ensure that, when a problem is ripe, six people are ready to solve it.
    option_lists:
      paragraphs:
        title: Paragraphs
        options:
          - Paragraph A
          - Paragraph B
          - Paragraph C
          - Paragraph D
          - Paragraph E
      headings:
        title: List of headings
        options:
          - Why schools neglect industrial history
          - How the need for a story shapes the record
          - The overlooked value of small improvements
          - The human cost of unsafe machinery
          - A legal victory won by dishonest means
          - The case for reforming the patent system
    items:
      - id: q1
        question_type: multiple_choice
        criterion: reading_locating_information
        difficulty_band: 6.5
        prompt: Which TWO factors encouraged the development of grain dryers in the 1860s?
        options:
          - A fall in the price of fuel
          - An affordable material
          - Prizes offered by the government
          - Cooperation between rival inventors
          - The demands of transport firms
        answers:
          - B
          - E
        error_type: missed_paraphrase
        evidence: Cheap sheet steel had just become available; the railways had begun refusing damp grain
        explanation: Steel was cheap, and railways would not take damp grain. The inventors did not know of each other,
          so they did not cooperate.
      - id: q2
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 8
        prompt: Which paragraph contains a reference to knowledge spreading through the movement of labour?
        option_list: paragraphs
        answer: C
        error_type: missed_paraphrase
        evidence: passed on freely when they changed employers
        explanation: Mill hands carried improvements with them to new jobs. The final paragraph mentions exchange of knowledge,
          but not workers moving.
      - id: q3
        question_type: yes_no_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6.5
        prompt: Crewe's dryer was more reliable than those of the five other inventors.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: five other people who built broadly similar machines
        explanation: The writer says Crewe's machine had faults and that the others were broadly similar. Their reliability
          is never compared, and his patent shows only that he applied first.
      - id: q4
        question_type: yes_no_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 8
        prompt: The chief fault of the heroic account of invention is its unfairness to those it leaves out.
        answer: 'No'
        error_type: missed_qualifier
        evidence: The real objection to the heroic account is practical.
        explanation: 'The writer describes people who were left out, but says that the “real objection” is practical: the
          account leads governments to spend money badly.'
      - id: q5
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 6.5
        prompt: Why does the writer mention Crewe's bootlaces?
        options:
          - To illustrate Crewe's humble background
          - To suggest that the diary is a forgery
          - To show that Crewe was careful with money
          - To cast doubt on the story about the chestnuts
        answer: D
        error_type: unsupported_inference
        evidence: It appears nowhere, however, in the eleven volumes of Crewe's diary, which find room for the price of
          his bootlaces
        explanation: A man who recorded such tiny things would surely have recorded his great idea. The point is the missing
          story, not his attitude to money.
      - id: q6
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 8
        prompt: Which view of several people working separately on one problem is implied in paragraph E?
        options:
          - It tends to delay a workable solution.
          - It is best encouraged by offering prizes.
          - It is a sign of a well-prepared society.
          - It is a waste that governments should prevent.
        answer: C
        error_type: unsupported_inference
        evidence: the technical colleges and open exchange of knowledge that ensure that, when a problem is ripe, six people
          are ready to solve it
        explanation: The writer wants money spent on the things that produce six capable people, so having six is a strength.
          Prizes are what the writer criticises.
      - id: q7
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 6.5
        prompt: Choose the heading for paragraph C.
        option_list: headings
        answer: C
        error_type: detail_vs_main_idea
        evidence: they were together worth several times the original invention
        explanation: Many small changes by unnamed workers mattered more than the invention. Fires are a detail, and no
          injuries are mentioned.
      - id: q8
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 8
        prompt: Choose the heading for paragraph D.
        option_list: headings
        answer: B
        error_type: detail_vs_main_idea
        evidence: What is remembered is determined less by what happened than by what can conveniently be told.
        explanation: The paragraph explains that we remember what is easy to tell. Patents are only part of the cause, and
          the writer neither alleges cheating nor proposes reform.
