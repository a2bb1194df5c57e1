id: speaking-signpost-a-long-turn
title: Signpost a long turn
criterion: speaking_fluency_and_coherence
band: 6
minutes: 8
summary: Move between points in Part 2, and recover when you get stuck.
introduction: These candidates are in the middle of a Part 2 talk. Help each one keep the listener with them.
option_lists:
  purposes:
    title: What the candidate is doing
    options:
      - Gaining time to think
      - Correcting a detail
      - Giving an example
      - Closing the talk
      - Returning to the topic
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: |-
      Examiner: Describe a shop that you often visit.
      Which opening gets to the topic fastest?
    options:
      - There's a bakery on my street that I love.
      - Shopping is an important part of modern life.
      - Thank you for giving me this interesting topic.
      - There are many kinds of shops in the world.
    answer: A
    error_type: off_topic
    explanation: The card asks for one shop, and “a bakery on my street” names it at once. A general remark about shopping uses up time without starting the answer.
  - id: q2
    question_type: single_choice
    difficulty_band: 5.5
    prompt: |-
      Examiner: Describe a teacher you remember.
      Candidate: ___ I was scared of her, but after a few weeks I saw how kind she was.
    options:
      - At last
      - Ever since
      - In the end
      - At first
    answer: D
    error_type: linking_device
    explanation: “At first” describes an early situation that later changed. “At last” is for something that comes after a long wait, but the fear came at the start.
  - id: q3
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      What is the candidate doing?
      Candidate: We went there in May. No, I tell a lie, it was June.
    option_list: purposes
    answer: B
    error_type: hesitation
    explanation: “I tell a lie” is an informal way to say that you have just made a small mistake. The candidate changes the month at once, so this is not thinking time.
  - id: q4
    question_type: matching_features
    difficulty_band: 6
    prompt: |-
      What is the candidate doing?
      Candidate: …but that's another story. So, as I was saying, the concert was about to begin.
    option_list: purposes
    answer: E
    error_type: linking_device
    explanation: “As I was saying” picks up the main story again. “That's another story” ends only the side detail, not the whole talk.
  - id: q5
    question_type: matching_features
    difficulty_band: 5.5
    prompt: |-
      What is the candidate doing?
      Candidate: The author was, oh, bear with me, it's on the tip of my tongue…
    option_list: purposes
    answer: A
    error_type: hesitation
    explanation: These phrases fill the gap while the candidate searches for a name. Nothing wrong has been said, so there is nothing to correct.
  - id: q6
    question_type: single_choice
    difficulty_band: 6
    prompt: |-
      Candidate: My sister shared a flat with my cousin, and she never washed up, so she moved out.
      Why is this hard to follow?
    options:
      - The events are in the wrong order.
      - The tense changes halfway through.
      - “She” could mean either of the two women.
      - “So” cannot introduce a result.
    answer: C
    error_type: referencing
    explanation: The listener cannot tell who was untidy or who left, so the candidate should repeat “my sister” or “my cousin”. The order and the tenses are fine.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6
    prompt: |-
      Type one of these words: meanwhile, eventually, previously, otherwise.
      Examiner: Describe a time you lost something.
      Candidate: I searched for my keys for two hours, and ___ I found them in the fridge.
    accepted_answers:
      - eventually
    max_word_count: 1
    error_type: linking_device
    explanation: “Eventually” means “after a long time”. “Meanwhile” introduces a separate event that happens at the same time.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: Describe a park you like.
      The candidate has covered the card, with 30 seconds left. Which TWO sentences keep the talk going on this topic?
    options:
      - Another place I like is the shopping centre.
      - So that's all I have to say about the park.
      - As I said, it's a park that I really like.
      - It hasn't always looked like that, though.
      - One afternoon there really stands out.
    answers:
      - D
      - E
    error_type: underdeveloped_idea
    explanation: The park's history and one special visit both open new things to say about it. “Another place I like” continues the talk, but leaves the topic.
  - id: q9
    question_type: single_choice
    difficulty_band: 6.5
    prompt: |-
      Examiner: Describe a party you went to.
      Candidate: I was sure I'd be bored stiff. ___, it was the best night of the year.
    options:
      - As expected
      - On top of that
      - As it turned out
      - Sure enough
    answer: C
    error_type: linking_device
    explanation: “As it turned out” introduces what really happened, which can be a surprise. “Sure enough” is used when your prediction comes true.
  - id: q10
    question_type: single_choice
    difficulty_band: 7
    prompt: |-
      Examiner: Describe something you bought recently.
      Candidate: It's a fantastic coat, really warm and well made. ___, it should be, at that price.
    options:
      - As a result
      - Mind you
      - Namely
      - In the meantime
    answer: B
    error_type: linking_device
    explanation: “Mind you” adds an afterthought that makes the praise a little weaker. “As a result” does not fit, because the comment about price is not a result.
