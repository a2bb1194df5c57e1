groups:
  - id: diagnostic-reading-1
    title: The ice trade of Lake Orrin
    time_limit_seconds: 720
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - For almost seventy years, the town of Halvard made its living by selling frozen water. The trade began in 1852,
        when a timber merchant, Edith Marrow, found that one of her ships was about to sail south half empty. Rather than
        waste the space, she filled it with blocks of ice from nearby Lake Orrin. She expected to earn very little from
        them. In fact, the ice sold for more than the wood, and within five years she had given up timber altogether.
      - Collecting the ice followed the same steps every winter. First, the snow was cleared from the lake. Next, horses
        pulled a blade across the surface to mark it out in squares. Men then cut along these lines with long saws and floated
        the blocks to the shore. Most of the men were farmers, who had little to do in their own fields at that time of
        year. They were paid at the end of each day, and they had to bring their own boots and gloves.
      - Stopping the blocks from melting was harder than cutting them. Marrow's first storehouse was lined with straw, and
        half of its contents had turned to water by June. She then tried sawdust, which the local mills were happy to give
        away. Packed between double walls, it worked so well that only a tenth of the ice was lost. She also had the roofs
        painted white to reflect the sun.
      - The earliest customers were hotels, which wanted cold drinks for their guests. Hospitals followed, and by 1880 fishing
        companies were buying more than all the other customers together. Orrin ice was so clear that a newspaper could
        be read through it. Before long, traders from other lakes were painting the word “Orrin” on their own carts, although
        they had never been near the place.
      - The first ice-making factory on the south coast opened in 1895. People in Halvard laughed at the news and built
        two more storehouses the following year. But the machines became cheaper, and they could work in any weather. When
        two mild winters in a row left the lake almost without ice, buyers turned to the factories, and few came back. The
        last blocks were cut in 1920. Only one storehouse is still standing, and it is now used as a theatre.
    option_lists:
      headings:
        title: List of headings
        options:
          - Finding a way to reduce losses
          - Why farmers left their land for good
          - The stages of the winter work
          - A disagreement with the local mills
          - The dangers of working on the lake
    items:
      - id: q1
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: Choose the heading for paragraph B.
        option_list: headings
        answer: C
        error_type: detail_vs_main_idea
        evidence: Collecting the ice followed the same steps every winter.
        explanation: The paragraph lists the steps of the work with “first”, “next” and “then”. Farmers are a detail, and
          no danger is described.
      - id: q2
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 5
        prompt: Choose the heading for paragraph C.
        option_list: headings
        answer: A
        error_type: detail_vs_main_idea
        evidence: Stopping the blocks from melting was harder than cutting them.
        explanation: The whole paragraph is about losing less ice. The mills are mentioned, but they were happy to help,
          so there was no disagreement.
      - id: q3
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: Edith Marrow sold wood before she sold ice.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: a timber merchant, Edith Marrow, found that one of her ships was about to sail south half empty
        explanation: She was already a “timber merchant”, a person who sells wood. Not Given is tempting only if you miss
          that timber means wood.
      - id: q4
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6
        prompt: The ice cutters earned more on the lake than they did from farming.
        answer: Not Given
        error_type: false_vs_not_given
        evidence: They were paid at the end of each day
        explanation: We learn when the men were paid, but not how much. True is tempting, but the passage never compares
          the two incomes.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5
        prompt: In 1880, hotels were the biggest buyers of the ice.
        answer: 'False'
        error_type: keyword_match
        evidence: by 1880 fishing companies were buying more than all the other customers together
        explanation: Fishing companies bought the most in 1880. Hotels were the first customers, not the biggest at that
          date.
      - id: q6
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: Which animals helped to prepare the ice for cutting?
        accepted_answers:
          - horses
        max_word_count: 1
        error_type: wrong_location
        evidence: horses pulled a blade across the surface to mark it out in squares
        explanation: Horses pulled the blade that marked the ice before the men cut it. Copy the plural form from the passage.
      - id: q7
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5
        prompt: Marrow greatly reduced melting by filling the storehouse walls with ___.
        accepted_answers:
          - sawdust
        max_word_count: 1
        error_type: wrong_location
        evidence: She then tried sawdust, which the local mills were happy to give away. Packed between double walls, it
          worked so well
        explanation: Sawdust cut the loss to a tenth. Straw was tried first, but half of the ice melted.
      - id: q8
        question_type: multiple_choice
        criterion: reading_locating_information
        difficulty_band: 6
        prompt: Which TWO things helped to end Halvard's ice trade?
        options:
          - Pollution of the lake
          - A shortage of space in the storehouses
          - Unusually warm weather
          - Rising shipping charges
          - The falling cost of machinery
        answers:
          - C
          - E
        error_type: missed_paraphrase
        evidence: But the machines became cheaper, and they could work in any weather. When two mild winters in a row left
          the lake almost without ice
        explanation: Machines “became cheaper”, and there were two “mild” (warm) winters. More storehouses were built, but
          lack of space is not given as a cause.
      - id: q9
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: How did Marrow probably feel about the price of her first ice?
        options:
          - Ashamed
          - Angry
          - Surprised
          - Disappointed
        answer: C
        error_type: unsupported_inference
        evidence: She expected to earn very little from them. In fact, the ice sold for more than the wood
        explanation: She expected very little and received a lot, so she was probably surprised. A high price would not
          disappoint her.
      - id: q10
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5
        prompt: What does the behaviour of traders from other lakes suggest?
        options:
          - They had bought their carts in Halvard.
          - Orrin ice had a good reputation.
          - Their ice was clearer than Orrin ice.
          - Marrow paid them to advertise her ice.
        answer: B
        error_type: unsupported_inference
        evidence: traders from other lakes were painting the word “Orrin” on their own carts, although they had never been
          near the place
        explanation: Sellers copy a name when buyers trust it. Nothing says that Marrow paid them or had any connection
          with them.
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
        prompt: What does the writer imply by imagining a committee in 1950?
        options:
          - Scientists should decide what is kept.
          - Museums were more careless in the past.
          - Future usefulness is hard to predict.
          - The skins had already begun to decay.
        answer: C
        error_type: unsupported_inference
        evidence: any committee asked in 1950 to identify dispensable material would surely have begun with them
        explanation: The committee would have thrown away the very things that later proved valuable. This is because nobody
          could foresee their use, not because people were careless.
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
