groups:
  - id: remeasure-1-reading-1
    title: The floating clinic
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - About four thousand people live on the Senna Islands, but no single island is large enough to support a doctor.
        In the past, anyone who felt ill had to take the ferry to the mainland, a journey of up to five hours. As there
        was only one sailing a day, patients also had to pay for a night in a hotel. Many people simply stayed at home and
        hoped to get better.
      - Since 2011, the doctor has come to them. The Marigold is a former fishing boat, twenty-four metres long. The space
        where fish were once stored is now divided into two treatment rooms and a tiny laboratory. The waiting area is on
        the upper deck, next to the kitchen, and there are beds for six crew members at the front. Every cupboard has a
        lock, so that nothing falls out in rough seas.
      - The boat visits each of the eleven islands twice a month. It carries a doctor and two nurses all year, and a dentist
        joins them in summer. The government pays the salaries, while the cost of fuel is covered by a music festival that
        the islanders hold every August. At first the boat arrived in the mornings, and the staff wondered why they saw
        hardly any fishermen. When evening hours were introduced, the waiting area was suddenly full of them.
      - Dr Alma Reyes has worked on board from the start. She says that the greatest change is that people now come to her
        with small problems, before these become serious. Emergency helicopter flights from the islands have fallen from
        about sixty a year to twenty-five. She has twice been offered a better-paid post at a city hospital, and both times
        she replied the same day. She is still on the Marigold.
      - The service cannot do everything. Operations still take place on the mainland, and winter storms sometimes keep
        the boat in harbour for a week. For this reason, one person on each island, usually the teacher, has been trained
        in first aid and given a radio. The islanders are now raising money for a second boat.
    items:
      - id: q1
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: What is paragraph B mainly about?
        options:
          - The history of fishing
          - The layout of the boat
          - The dangers of rough seas
          - The duties of the crew
        answer: B
        error_type: detail_vs_main_idea
        evidence: The space where fish were once stored is now divided into two treatment rooms and a tiny laboratory.
        explanation: The paragraph describes the rooms and where they are. Fishing and rough seas are small details.
      - id: q2
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 5.5
        prompt: What is the main point of paragraph E?
        options:
          - The service has limits that people plan for.
          - The boat will soon have to be replaced.
          - Teachers have too many responsibilities.
          - The islands' weather has been getting worse.
        answer: A
        error_type: detail_vs_main_idea
        evidence: The service cannot do everything.
        explanation: The paragraph names what the boat cannot do and how islanders prepare for that. A second boat would
          be an addition, not a replacement.
      - id: q3
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: The Marigold was first built as a medical boat.
        answer: 'False'
        error_type: missed_paraphrase
        evidence: The Marigold is a former fishing boat
        explanation: “Former” means that it was a fishing boat before. It is a clinic now, but it was not built as one.
      - id: q4
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5.5
        prompt: The dentist sees more children than adults.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: a dentist joins them in summer
        explanation: We learn only when the dentist comes. The passage does not say who the patients are.
      - id: q5
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: Where did patients have to pay to stay when they went to the mainland?
        accepted_answers:
          - (a) hotel
          - in a hotel
          - (in) hotels
          - at a hotel
          - (in) the hotel
          - at the hotel
          - in hotel
          - at hotels
        max_word_count: 3
        error_type: wrong_location
        evidence: patients also had to pay for a night in a hotel
        explanation: Patients paid for a night in a hotel. Those who “stayed at home” did not travel at all.
      - id: q6
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5.5
        prompt: Money from a yearly event pays for the boat's ___.
        accepted_answers:
          - fuel
        max_word_count: 1
        error_type: missed_paraphrase
        evidence: the cost of fuel is covered by a music festival that the islanders hold every August
        explanation: The yearly event is the music festival, which pays for fuel. Salaries are paid by the government.
      - id: q7
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5.5
        prompt: What can we understand from paragraph C?
        options:
          - Fishermen are healthier than other islanders.
          - The larger islands get more frequent visits.
          - Care for teeth is harder to get in winter.
          - The clinic closes during the music festival.
        answer: C
        error_type: unsupported_inference
        evidence: It carries a doctor and two nurses all year, and a dentist joins them in summer.
        explanation: The dentist is on board only in summer. Every island gets two visits a month, and the fishermen came
          as soon as the hours suited them.
      - id: q8
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: What does paragraph D suggest about Dr Reyes?
        options:
          - She is afraid of flying.
          - She is happy in her present job.
          - She is worried about money.
          - She wants to live in a city.
        answer: B
        error_type: unsupported_inference
        evidence: She has twice been offered a better-paid post at a city hospital, and both times she replied the same
          day. She is still on the Marigold.
        explanation: She quickly refused two better-paid jobs, so she must like this one. Someone who wanted city life or
          more money would have accepted.
  - id: remeasure-1-reading-2
    title: The honest forecast
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - 'In the spring of 1998, the river authority told the residents of Tarnwick that the approaching flood would peak
        at 7.2 metres. Since the town''s defences stood at 7.5, few troubled to move their belongings upstairs. The water
        reached 7.9. By professional standards the forecast had been respectable: errors of ten per cent were routine at
        that range, as everyone in the forecasting office knew. They had left this out of their announcement, an inquiry
        was later told, for fear that an admission of doubt would lead the public to disregard them altogether.'
      - That fear is widespread among experts, but it has not stood up well to investigation. The psychologist Renata Kolb
        asked volunteers to manage the winter budget of an imaginary town, deciding each night whether to pay for salting
        the roads. Some received a bare prediction of the temperature; others were also told the probability of frost. The
        second group not only spent their money more effectively but, crucially, went on consulting the forecast after it
        had let them down. Those given a single figure tended to abandon it after two or three failures and rely on instinct.
      - How doubt is expressed matters, however. Officials are fond of phrases such as “a real possibility”, which Kolb's
        volunteers interpreted as meaning anything from a twenty to an eighty per cent chance. The usual defence of such
        language is that ordinary people are uncomfortable with numbers. It may be more relevant that a person who has announced
        a real possibility can never be shown to have been mistaken, whatever subsequently occurs.
      - Numerical forecasts, admittedly, cannot be judged singly either. If an event given a likelihood of one in ten takes
        place, the forecaster has not necessarily blundered; such events ought to take place, about one time in ten. Quality
        emerges only over a long run of predictions, when stated probabilities can be set against actual frequencies. Weather
        forecasters, who are confronted with the outcome every morning, score remarkably well by this test. Those who pronounce
        on events decades away are spared such an education.
      - 'Tarnwick''s authority now publishes the chance that the defences will be overtopped. Some councillors complain
        that this merely passes the problem to them: told that the risk is thirty per cent, are they to evacuate or not?
        But weighing the expense of a needless evacuation against the misery of an unexpected flood was never a scientific
        question. The old, confident forecasts did not remove that judgement. They merely ensured that it was made, unnoticed,
        by people whom nobody had elected to make it.'
    option_lists:
      paragraphs:
        title: Paragraphs
        options:
          - Paragraph A
          - Paragraph B
          - Paragraph C
          - Paragraph D
          - Paragraph E
    items:
      - id: q1
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 6.5
        prompt: Which paragraph contains evidence that the same words can be understood in very different ways?
        option_list: paragraphs
        answer: C
        error_type: wrong_location
        evidence: which Kolb's volunteers interpreted as meaning anything from a twenty to an eighty per cent chance
        explanation: One phrase was taken to mean anything from twenty to eighty per cent. In the road-salting study, the
          groups received different information, not the same words.
      - id: q2
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 8
        prompt: Which paragraph contains a suggestion that prompt feedback improves professional judgement?
        option_list: paragraphs
        answer: D
        error_type: missed_paraphrase
        evidence: Weather forecasters, who are confronted with the outcome every morning, score remarkably well by this
          test.
        explanation: Seeing the result every morning is prompt feedback, and the writer calls it an “education”. Kolb's
          volunteers also saw results, but they were not professionals.
      - id: q3
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6.5
        prompt: The error in the 1998 forecast was far larger than was normal at the time.
        answer: 'False'
        error_type: missed_qualifier
        evidence: 'By professional standards the forecast had been respectable: errors of ten per cent were routine at that
          range'
        explanation: Errors of that size were “routine”. The results were serious, but the error itself was ordinary.
      - id: q4
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 8
        prompt: Volunteers who were told the probability of frost salted the roads less often than the others.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: The second group not only spent their money more effectively
        explanation: They spent money “more effectively”, which could mean salting more often, less often or just on better
          nights. The passage does not say which.
      - id: q5
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 6.5
        prompt: How does the writer regard the claim that people are uncomfortable with numbers?
        options:
          - As a problem that education could solve
          - As a finding of Kolb's experiments
          - As a fair reason for preferring words
          - As a cover for a different motive
        answer: D
        error_type: writer_attitude
        evidence: a person who has announced a real possibility can never be shown to have been mistaken
        explanation: The writer calls it “the usual defence”, then suggests that the real attraction of vague words is
          never being proved wrong. Kolb's volunteers used numbers well.
      - id: q6
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 8
        prompt: What does the writer imply about the councillors' complaint?
        options:
          - The burden they resent is properly theirs.
          - It shows that they cannot interpret percentages.
          - Scientists should give them firmer advice.
          - They are too concerned about evacuation costs.
        answer: A
        error_type: unsupported_inference
        evidence: They merely ensured that it was made, unnoticed, by people whom nobody had elected to make it.
        explanation: The choice is not scientific, and the writer objects to unelected people making it, so it belongs to
          councillors. They understand the figure; they just dislike deciding.
      - id: q7
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 6.5
        prompt: What is the main point of paragraph B?
        options:
          - People need practice before they can use probabilities.
          - A few errors destroy confidence in any kind of forecast.
          - More accurate forecasts would save towns money.
          - A common worry among experts seems to be mistaken.
        answer: D
        error_type: detail_vs_main_idea
        evidence: That fear is widespread among experts, but it has not stood up well to investigation.
        explanation: The experiment is there to show that admitting doubt does not drive people away. Only those given a
          single figure lost confidence, and money is a detail.
      - id: q8
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 8
        prompt: What is the function of paragraph D in the writer's argument?
        options:
          - To withdraw a claim made about vague language
          - To establish that rare events cannot be predicted
          - To concede a difficulty and show how it is met
          - To excuse the conduct of Tarnwick's forecasters
        answer: C
        error_type: detail_vs_main_idea
        evidence: Numerical forecasts, admittedly, cannot be judged singly either.
        explanation: “Admittedly” accepts that one numerical forecast cannot be checked, and the paragraph then explains
          that many can. The criticism of vague language still stands.
