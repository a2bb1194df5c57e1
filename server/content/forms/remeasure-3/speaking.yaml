groups:
  - id: remeasure-3-speaking-1
    title: Spoken English
    time_limit_seconds: 300
    introduction: These questions are about what candidates say in a Speaking test. In pronunciation questions, CAPITALS show stress.
    items:
      - id: q1
        question_type: sentence_completion
        criterion: speaking_fluency_and_coherence
        difficulty_band: 4
        prompt: |-
          Type one of these words: so, but, or.
          Examiner: Do you get up early?
          Candidate: Yes. My job starts at six, ___ I have to get up at five.
        accepted_answers:
          - so
        max_word_count: 1
        error_type: linking_device
        explanation: Getting up at five is the result of starting at six, so use “so”. “But” would need a surprising idea.
      - id: q2
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 4
        prompt: |-
          Examiner: Where do you get your books?
          Candidate: I borrow them from the ___. It's free.
        options:
          - library
          - factory
          - bookshop
          - laboratory
        answer: A
        error_type: word_choice
        explanation: You borrow books from a “library”. In a “bookshop” you have to buy them.
      - id: q3
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 4
        prompt: |-
          Examiner: When is your birthday?
          Candidate: It's ___ October.
        options:
          - at
          - 'on'
          - to
          - in
        answer: D
        error_type: preposition
        explanation: Use “in” with a month. “On” needs a day, as in “on the fifth of October”.
      - id: q4
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 4
        prompt: |-
          Examiner: So your mother is a doctor?
          The job is wrong. Which stress corrects it?
        options:
          - No, MY mother is a nurse.
          - No, my MOTHER is a nurse.
          - No, my mother is a NURSE.
        answer: C
        error_type: sentence_stress
        explanation: 'Stress the word that corrects the mistake: “nurse”. Stress on “mother” would mean that the examiner had the wrong person.'
      - id: q5
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 8
        prompt: |-
          Examiner: Has email reduced people's workload?
          Candidate: I wouldn't say so. ___, it's added to it.
        options:
          - For all that
          - Failing that
          - Be that as it may
          - If anything
        answer: D
        error_type: linking_device
        explanation: “If anything” follows a denial and suggests that the opposite may be true. “Be that as it may” accepts a point, but the candidate has just rejected it.
      - id: q6
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 8
        prompt: |-
          Examiner: Do tourists benefit small islands?
          Candidate: Financially, yes, but the crowds take a heavy ___ on the wildlife.
        options:
          - impact
          - toll
          - strain
          - burden
        answer: B
        error_type: collocation
        explanation: To “take a toll on” something is to damage it over time. “Strain” has a similar meaning, but you “put” a strain on something.
      - id: q7
        question_type: multiple_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 8
        prompt: |-
          Examiner: Should university be free?
          Which TWO replies are grammatically correct?
        options:
          - Much as I'd like that, it's unrealistic.
          - Were it free, more people would apply.
          - I'd rather the money to go to primary schools.
          - Despite it costs a lot, I think it should be.
          - No matter it is how expensive, it's worth it.
        answers:
          - A
          - B
        error_type: sentence_structure
        explanation: '“Much as” means “although”, and “were it free” means “if it were free”. “Despite” has a similar meaning, but it needs a noun or an “-ing” form: “despite costing a lot”.'
      - id: q8
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 8
        prompt: A candidate is describing a farm. In which pair do the two words NOT rhyme?
        options:
          - plough, allow
          - trough, off
          - drought, thought
          - dough, grow
        answer: C
        error_type: minimal_pair
        explanation: “Drought” rhymes with “out”, while “thought” rhymes with “bought”. “Trough” and “off” look different, but they do rhyme.
  - id: remeasure-3-speaking-2
    title: A time you helped someone
    time_limit_seconds: 420
    introduction: You have one minute to prepare. Then speak for up to two minutes.
    items:
      - id: q1
        question_type: speaking_part_2
        prompt: Describe a time when you helped someone to do something.
        points:
          - who the person was
          - what they needed
          - what you did
        closing: and explain how you felt about helping.
        preparation_seconds: 60
        speaking_seconds: 120
        model_answer:
          text: |-
            This happened last winter, and the person I helped was my downstairs neighbour, Mr Varga. He's in his eighties and lives on his own, and until then we'd only ever said hello on the stairs.

            One evening he knocked on my door, holding a tablet that was still in its box. His daughter, who lives in Canada, had just had a baby, and she'd sent it so that he could make video calls. The trouble was, he didn't have a clue how to turn it on.

            So I went down, thinking it would take ten minutes. In fact it took most of the week. First I set everything up and made the text as large as possible. Then I showed him which buttons to press, but I was going much too fast, and by the next day he'd forgotten the lot. Eventually I hit on the idea of drawing each step on a card, and we practised by calling each other from different rooms until he got the hang of it.

            How did I feel? Well, at first, if I'm honest, a little impatient. But I happened to be there when he saw his granddaughter for the first time, and he was so moved that he could hardly speak. I had a lump in my throat myself. It made me realise that something that's trivial for me can make an enormous difference to somebody else. And we've had tea together every Sunday since.
          annotations:
            - quote: His daughter, who lives in Canada, had just had a baby
              criterion: speaking_grammatical_range_and_accuracy
              comment: A relative clause and the past perfect give the background in one sentence.
            - quote: The trouble was
              criterion: speaking_fluency_and_coherence
              comment: This phrase tells the listener that the problem is coming.
            - quote: got the hang of it
              criterion: speaking_lexical_resource
              comment: A spoken idiom for learning how to do something.
            - quote: How did I feel?
              criterion: speaking_fluency_and_coherence
              comment: The speaker turns clearly to the last line of the card.
            - quote: trivial for me
              criterion: speaking_pronunciation
              comment: Stress “me” here and “else” later, so that the contrast is heard.
        self_check:
          - I told the events in a clear order.
          - I named my feelings and explained them.
          - I spoke for nearly two minutes without long pauses.
          - I used some longer sentences with “who”, “when” or “so that”.
          - My past-tense endings are easy to hear.
