groups:
  - id: remeasure-2-speaking-1
    title: Spoken English
    time_limit_seconds: 300
    introduction: These questions are about what candidates say in a Speaking test. In pronunciation questions, CAPITALS show stress.
    items:
      - id: q1
        question_type: single_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 4
        prompt: |-
          Examiner: How often do you go to the cinema?
          Which reply answers the question?
        options:
          - The new one in the shopping centre.
          - For about two hours, I think.
          - Comedies, because they're fun.
          - About once a month, with my cousin.
        answer: D
        error_type: off_topic
        explanation: “How often” asks how many times, so “once a month” answers it. “For about two hours” answers “how long”.
      - id: q2
        question_type: single_choice
        criterion: speaking_lexical_resource
        difficulty_band: 4
        prompt: |-
          Examiner: How do you relax?
          Candidate: I like to ___ time with my family.
        options:
          - spend
          - use
          - pay
          - stay
        answer: A
        error_type: collocation
        explanation: You “spend” time with people. You can “stay with” your family, but you cannot “stay time”.
      - id: q3
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 4
        prompt: |-
          Examiner: Do you like the sea?
          Candidate: Yes, but I can't ___ very well.
        options:
          - swim
          - swam
          - to swim
          - swimming
        answer: A
        error_type: sentence_structure
        explanation: After “can” or “can't”, use the plain verb. “To swim” follows verbs such as “want”.
      - id: q4
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 4
        prompt: |-
          Candidate: Sleep is important to me.
          Where is the stress in “important”?
        options:
          - im-POR-tant
          - im-por-TANT
          - IM-por-tant
        answer: A
        error_type: word_stress
        explanation: 'The middle syllable is the strong one: im-POR-tant. The first and last syllables are short and weak.'
      - id: q5
        question_type: multiple_choice
        criterion: speaking_fluency_and_coherence
        difficulty_band: 8
        prompt: |-
          Examiner: Why do fewer people join local clubs now?
          Candidate: Mainly because working hours are less predictable.
          Which TWO sentences develop that reason?
        options:
          - Who can promise every Tuesday when rotas change weekly?
          - Wages haven't kept pace with membership fees.
          - The working week is also far longer than it was.
          - Membership has been falling steadily for decades now.
          - My sister left her choir once she was put on call.
        answers:
          - A
          - E
        error_type: underdeveloped_idea
        explanation: 'Changing rotas and being on call both show how uncertain hours keep people away. A longer working week is a different reason: long hours can still be predictable.'
      - id: q6
        question_type: sentence_completion
        criterion: speaking_lexical_resource
        difficulty_band: 8
        prompt: |-
          Type the correct form of the word in brackets.
          Examiner: Can people tell fake photos from real ones?
          Candidate: Not any more. The best fakes are virtually ___ (distinguish) from the real thing.
        accepted_answers:
          - indistinguishable
          - undistinguishable
        max_word_count: 1
        error_type: word_form
        explanation: People cannot tell them apart, so you need the negative adjective “indistinguishable”. “Distinguishable” says the opposite.
      - id: q7
        question_type: single_choice
        criterion: speaking_grammatical_range_and_accuracy
        difficulty_band: 8
        prompt: |-
          Examiner: Was the new stadium worth the money?
          Candidate: No, it stands empty. They ___ it at all, as the old one was perfectly good.
        options:
          - can't have built
          - mustn't have built
          - needn't have built
          - needn't be building
        answer: C
        error_type: tense
        explanation: “Needn't have built” means that they built it but it was unnecessary. “Can't have built” means that you believe they did not build it.
      - id: q8
        question_type: single_choice
        criterion: speaking_pronunciation
        difficulty_band: 8
        prompt: A candidate is discussing a news story. In which word is “-ed” pronounced as a separate syllable?
        options:
          - good-naturedly
          - allegedly
          - old-fashioned
          - embarrassed
        answer: B
        error_type: word_ending
        explanation: “Allegedly” has four syllables, a-LEJ-id-ly, although “alleged” usually has two. In “good-naturedly”, the “-ed” stays a plain “d” sound.
  - id: remeasure-2-speaking-2
    title: Something you have kept
    time_limit_seconds: 420
    introduction: You have one minute to prepare. Then speak for up to two minutes.
    items:
      - id: q1
        question_type: speaking_part_2
        prompt: Describe something that you have owned for a long time.
        points:
          - what it is
          - how you got it
          - how you use it now
        closing: and explain why you have kept it.
        preparation_seconds: 60
        speaking_seconds: 120
        model_answer:
          text: |-
            I'd like to talk about a radio that I've had since I was about eleven. It's a small red one, roughly the size of a brick, with a bent aerial and a big round dial on the front. It's definitely seen better days.

            It originally belonged to my grandfather, who was a tailor. He kept it on a shelf in his workshop, and he'd listen to football matches while he was sewing. I used to go there after school, and I was always fiddling with it, trying to find foreign stations. So when he retired and closed the shop, he wrapped it up in a piece of leftover cloth and gave it to me.

            Believe it or not, it still works. These days it sits on my kitchen windowsill, and I switch it on every morning while I'm making breakfast. The sound's a bit crackly, and sometimes you have to give it a tap, but it's fine for the news.

            So why have I kept it? Well, it's certainly not worth anything, and my phone does the same job far better. It's purely for sentimental reasons. I've moved house four times, and I've got rid of almost everything else from my childhood, but as soon as I hear that crackle, I'm back in the workshop with him. I also think it's where my interest in languages came from. Even if it stopped working tomorrow, I couldn't bring myself to throw it away.
          annotations:
            - quote: seen better days
              criterion: speaking_lexical_resource
              comment: An idiom for something old and worn.
            - quote: he'd listen to football matches while he was sewing
              criterion: speaking_grammatical_range_and_accuracy
              comment: “Would” gives a past habit, and the past continuous gives its background.
            - quote: So why have I kept it?
              criterion: speaking_fluency_and_coherence
              comment: A question signals the last and most important part of the talk.
            - quote: sentimental reasons
              criterion: speaking_pronunciation
              comment: 'The main stress is on the third syllable: sen-ti-MEN-tal.'
            - quote: I couldn't bring myself to
              criterion: speaking_lexical_resource
              comment: A natural way to say that something would be too painful to do.
        self_check:
          - I described the object so that a listener could picture it.
          - I covered every point on the card.
          - I spoke for nearly two minutes without long pauses.
          - I moved correctly between past and present.
          - My word endings are clear in the recording.
