groups:
  - id: diagnostic-reading-1
    title: The pigeon post of Orrin Island
    time_limit_seconds: 720
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - For almost thirty years, the fastest way to send a message from Orrin Island was by bird. The mail boat called
        only once a week, so in 1882 the island's schoolteacher, Edith Marrow, began using her pigeons to carry notes to
        her sister on the mainland. Pigeons fly back to their home, so the birds were raised there and brought over by
        boat. When she offered to send messages for her neighbours too, she expected two or three a month. In the first
        week alone, she was given ninety. Within a year, she had left the school to run the service full time.
      - Every young pigeon was prepared in the same way. First, it was allowed to fly freely around its home for a few weeks.
        Next, it was carried a short distance in a basket and set free. Fishermen then took it out to sea, a little further
        each time. Finally, it made the whole journey of eighty kilometres. The fishermen were paid for their help at the
        end of each month.
      - Keeping the messages readable was harder than training the birds. At first Marrow wrapped each note in cotton, but
        on wet days the ink ran and half of the words were lost. She then tried small tubes made of rubber, which were light
        and kept out the rain completely. She also asked her customers to write in pencil. After that, almost every message
        arrived in perfect condition.
      - The earliest customers were families who wanted to share their news. The island's doctor followed, using the birds
        to order medicines, and by 1890 wool traders were sending more messages than all the other customers together. Another
        pigeon service opened that year and charged half as much, but its birds often got lost. The traders tried it for
        a month and then all went back to Marrow.
      - A telegraph cable reached the island in 1905. To begin with, telegrams were so expensive that Marrow lost very little
        business, and she even built a larger house for her birds. But the price of a telegram fell year by year. Then a
        new steamship began bringing letters every day, and few people needed pigeons any longer. The last message was sent
        in 1910. The birds' house is still standing, and it is now a café.
    option_lists:
      headings:
        title: List of headings
        options:
          - Protecting notes from the weather
          - How fishermen sent their news home
          - The stages of training
          - A disagreement with some customers
          - The dangers of working at sea
    items:
      - id: q1
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: Choose the heading for paragraph B.
        option_list: headings
        answer: C
        error_type: detail_vs_main_idea
        evidence: Every young pigeon was prepared in the same way.
        explanation: The paragraph lists the steps of training with “first”, “next” and “finally”. Fishermen helped, but
          they were not sending news.
      - id: q2
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 5
        prompt: Choose the heading for paragraph C.
        option_list: headings
        answer: A
        error_type: detail_vs_main_idea
        evidence: Keeping the messages readable was harder than training the birds.
        explanation: The whole paragraph is about stopping rain from spoiling the notes. Customers are mentioned, but there
          was no disagreement.
      - id: q3
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: Edith Marrow worked as a teacher before she started the pigeon post.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: in 1882 the island's schoolteacher, Edith Marrow, began using her pigeons to carry notes
        explanation: She was the island's schoolteacher when she began. She left the school only later, so do not choose
          False.
      - id: q4
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6
        prompt: The fishermen received more money for taking a bird a longer distance.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: The fishermen were paid for their help at the end of each month.
        explanation: We learn when the fishermen were paid, but not how the amount was decided. True seems sensible, but
          the passage does not say it.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5
        prompt: In 1890, families were the biggest users of the service.
        answer: 'False'
        error_type: keyword_match
        evidence: by 1890 wool traders were sending more messages than all the other customers together
        explanation: Wool traders sent the most messages in 1890. Families were the first customers, not the biggest at
          that date.
      - id: q6
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: Which member of Marrow's family received her first notes?
        accepted_answers:
          - (her) sister
          - the sister
          - Marrow's sister
        max_word_count: 2
        error_type: wrong_location
        evidence: began using her pigeons to carry notes to her sister on the mainland
        explanation: The first notes went to her sister. Her neighbours used the service later, and they were not family.
      - id: q7
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5
        prompt: The most successful covering for the messages was made of ___.
        accepted_answers:
          - rubber
        max_word_count: 1
        error_type: wrong_location
        evidence: She then tried small tubes made of rubber, which were light and kept out the rain completely.
        explanation: Rubber kept out all the rain. Cotton was tried first, but half of the words were lost.
      - id: q8
        question_type: multiple_choice
        criterion: reading_locating_information
        difficulty_band: 6
        prompt: Which TWO things helped to end the pigeon post?
        options:
          - Many of the birds became ill.
          - The birds had too little space.
          - Another service became cheaper.
          - Marrow moved to the mainland.
          - Mail started to come more often.
        answers:
          - C
          - E
        error_type: missed_paraphrase
        evidence: But the price of a telegram fell year by year. Then a new steamship began bringing letters every day
        explanation: Telegrams fell in price, and letters came daily instead of weekly. A larger bird house was built, but
          lack of space is not given as a cause.
      - id: q9
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: How did Marrow probably feel about the number of messages in the first week?
        options:
          - Ashamed
          - Bored
          - Surprised
          - Disappointed
        answer: C
        error_type: unsupported_inference
        evidence: she expected two or three a month. In the first week alone, she was given ninety.
        explanation: She expected very few and received ninety, so she was probably surprised. She would be disappointed
          only by a low number.
      - id: q10
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5
        prompt: What can we understand about the second pigeon service?
        options:
          - It was started by a group of wool traders.
          - It took business from Marrow for a time.
          - It forced Marrow to lower her prices.
          - It used birds that Marrow had trained.
        answer: B
        error_type: unsupported_inference
        evidence: charged half as much, but its birds often got lost. The traders tried it for a month and then all went
          back to Marrow.
        explanation: The traders “went back” to Marrow after a month, so she had lost their business during that month.
          Nothing says that she changed her prices.
  - id: diagnostic-reading-2
    title: Behind the gallery walls
    time_limit_seconds: 720
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - Visitors to the Aldermoor Museum see about four per cent of what it owns. The remainder, some 600,000 objects, occupies
        a former carpet factory on the edge of the city. Such proportions are common among large museums, and whenever they
        are reported, somebody proposes that the surplus be sold. The proposal rests on the assumption that an object which
        is not being looked at is doing nothing. One might as reasonably judge a library by the number of its books that
        happen to be lying open.
      - Consider the museum's nine thousand seabird skins, assembled in the nineteenth century by collectors whose sole
        interest was classification. For decades the drawers were scarcely opened. Then the chemist Farida Oyelaran realised
        that the feathers preserved a record of the mercury in each bird's diet, and that the labels, which gave the date
        and place of capture, would allow her to chart marine pollution over 150 years. Nobody who prepared those skins
        could have imagined such an enquiry, and any committee asked in 1950 to identify dispensable material would surely
        have begun with them.
      - It does not follow that everything in store is there for a good reason. Much of it arrived because a past director
        found it awkward to refuse a wealthy family's gift; much remains because removing a single item requires months
        of research into its legal ownership, whereas leaving it on the shelf requires no decision at all. A curator who
        parts with something that later proves important will be remembered for it. No one has ever been blamed for the
        slow expense of keeping ten thousand things that did not.
      - Aldermoor's response has been to open the factory to the public on two days a week. Attendance has exceeded forecasts,
        and the breakages that conservators predicted have not occurred. Yet interviews suggest that most of those who come
        are already regular museum-goers, and that, faced with unexplained rows of jugs, they leave impressed by the quantity
        but able to recall almost nothing in particular. The doors have been unlocked, certainly; whether anything has been
        communicated is another matter.
      - A less photogenic measure might achieve more. Roughly a third of the collection has never been properly catalogued,
        and is therefore invisible even to specialists, who cannot ask to examine what they do not know exists. Oyelaran
        herself learned of the seabirds only through a chance remark by a retired attendant. Sponsors, unfortunately, like
        to see their names above doorways, and a database has no doorway. Until that work is paid for, however, both those
        who would sell the collection and those who would keep every last piece will be arguing about something that neither
        has the means to assess.
    option_lists:
      headings:
        title: List of headings
        options:
          - Wider access with doubtful results
          - Why collections grow but seldom shrink
          - Legal battles with wealthy families
          - The damage caused by opening the stores
          - Attracting a new kind of visitor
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
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 6
        prompt: Choose the heading for paragraph C.
        option_list: headings
        answer: B
        error_type: detail_vs_main_idea
        evidence: removing a single item requires months of research into its legal ownership, whereas leaving it on the
          shelf requires no decision at all
        explanation: The paragraph explains why objects arrive and why they stay. Families and legal ownership are details,
          and no legal battle is described.
      - id: q2
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 7
        prompt: Choose the heading for paragraph D.
        option_list: headings
        answer: A
        error_type: detail_vs_main_idea
        evidence: The doors have been unlocked, certainly; whether anything has been communicated is another matter.
        explanation: The store is now open, but the writer doubts that visitors learn much. Most already go to museums,
          so they are not a new kind of visitor.
      - id: q3
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 7
        prompt: Which paragraph contains a reference to a fear that turned out to be unnecessary?
        option_list: paragraphs
        answer: D
        error_type: wrong_location
        evidence: the breakages that conservators predicted have not occurred
        explanation: Conservators expected objects to be broken, and this did not happen. Curators also fear blame, but
          that fear is not shown to be mistaken.
      - id: q4
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 8
        prompt: Which paragraph contains an indication that a piece of research depended on an informal source?
        option_list: paragraphs
        answer: E
        error_type: missed_paraphrase
        evidence: Oyelaran herself learned of the seabirds only through a chance remark by a retired attendant.
        explanation: A “chance remark” is an informal source, and the study depended on it. The paragraph that describes
          the study does not say how she heard of the birds.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 7
        prompt: Oyelaran found that mercury levels in seabirds had risen over 150 years.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: would allow her to chart marine pollution over 150 years
        explanation: The passage describes her method but never her results. A rise may seem likely, but it is not stated.
      - id: q6
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 8
        prompt: For a curator's reputation, a mistaken disposal is riskier than needless storage.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: A curator who parts with something that later proves important will be remembered for it. No one has ever
          been blamed for the slow expense
        explanation: A curator is “remembered” for wrongly letting an object go, but nobody is blamed for keeping useless
          ones. Not Given is tempting because the comparison is spread over two sentences.
      - id: q7
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 6
        prompt: Why does the writer mention a library in paragraph A?
        options:
          - To suggest a new home for the objects
          - To recommend a way of arranging a store
          - To show that museums are less popular
          - To expose a weakness in an argument
        answer: D
        error_type: unsupported_inference
        evidence: One might as reasonably judge a library by the number of its books that happen to be lying open.
        explanation: Nobody thinks closed books are useless, so it is equally wrong to think stored objects are. The library
          is a comparison, not a practical suggestion.
      - id: q8
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 7
        prompt: What can be inferred about the seabird skins?
        options:
          - They were gathered in order to study the birds' diet.
          - A committee once recommended disposing of them.
          - Their later use relied on details noted by the collectors.
          - They survived because they were so rarely handled.
        answer: C
        error_type: unsupported_inference
        evidence: the labels, which gave the date and place of capture, would allow her to chart marine pollution
        explanation: Without the dates and places on the labels, the mercury could not have been charted. The committee is
          only imagined, and the collectors cared only about classification.
      - id: q9
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 8
        prompt: What is suggested by the remark that “a database has no doorway”?
        options:
          - Cataloguing offers donors little prestige.
          - A catalogue cannot replace a visit in person.
          - Sponsors doubt that catalogues are accurate.
          - Digital records are hard for the public to use.
        answer: A
        error_type: writer_attitude
        evidence: Sponsors, unfortunately, like to see their names above doorways, and a database has no doorway.
        explanation: Sponsors want their gift to be seen, and a catalogue has nowhere to display their name. The doorway
          is about public credit, not about access.
      - id: q10
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 8
        prompt: Which statement best expresses the writer's overall conclusion?
        options:
          - Museums should accept only what they can display.
          - A collection must be known before it is judged.
          - Research matters more than educating the public.
          - Stored objects are too valuable ever to be sold.
        answer: B
        error_type: detail_vs_main_idea
        evidence: both those who would sell the collection and those who would keep every last piece will be arguing about
          something that neither has the means to assess
        explanation: The writer says neither side can judge the collection until it is catalogued. The seabirds show that
          some stored objects are valuable, but the writer does not say this of all.
