id: listening-river-festival
title: The Elmford river festival
criterion: listening_paraphrase
band: 6
minutes: 6
summary: Match descriptions on the radio to short summaries.
introduction: You will hear a radio presenter describing a local festival.
script:
  part: 2
  speakers: {Presenter: rms}
  lines:
    - speaker: Presenter
      text: The Elmford river festival is back this weekend. These days it brings in thousands of tourists, but that was never the idea. It began when a group of residents wanted people to notice how dirty the water had become.
    - speaker: Presenter
      text: This year it's in the usual place, and tickets cost the same as before. But instead of packing up on Sunday night, the organisers are carrying on until Tuesday.
    - speaker: Presenter
      text: So, what's on? The boat building display is always popular. The workshop only holds fifteen people, so put your name down beforehand, or you'll be turned away.
    - speaker: Presenter
      text: Then there's the puppet theatre, which this year has a ghost story for adults. The stage has no roof, so it will only go ahead if the rain stays away.
    - speaker: Presenter
      text: The history walk is led by a local author, dressed as a duck. Anybody over the age of seven will probably find it a bit silly, but the little ones will love it.
    - speaker: Presenter
      text: And on Saturday evening, there's the concert on the bridge. This time you don't have to stand and listen. Anyone who has an instrument is welcome to turn up and join in.
    - speaker: Presenter
      text: Now for some advice. All the stalls take cards, and there are plenty of taps for drinking water. But there are hardly any benches, so a folding chair is a good idea. And as the town centre will be closed to traffic, leave the car at home and come by bus or train.
    - speaker: Presenter
      text: Finally, people often ask me about the food. You can certainly eat more cheaply elsewhere, and there isn't a huge choice. But everything on sale has been grown, caught or baked within ten miles of the town, and I think that's worth supporting.
option_lists:
  comments:
    title: Comments
    options:
      - Must be booked
      - Has won a prize
      - Open for the public to take part
      - Depends on the weather
      - Aimed at young children
      - Has moved to a new place
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 6
    prompt: Why was the festival first held?
    options:
      - To attract tourists
      - To draw attention to pollution
      - To welcome new residents
    answer: B
    error_type: missed_paraphrase
    evidence: wanted people to notice how dirty the water had become
    explanation: Dirty water is pollution, and making people notice it is drawing attention. Tourism “was never the idea”.
  - id: q2
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What is different about this year’s festival?
    options:
      - Its location
      - Its ticket prices
      - Its length
    answer: C
    error_type: missed_paraphrase
    evidence: instead of packing up on Sunday night, the organisers are carrying on until Tuesday
    explanation: Carrying on until Tuesday makes it longer. The place and the prices have not changed.
  - id: q3
    question_type: matching_features
    difficulty_band: 6
    heading: What is said about each event?
    prompt: Boat building display
    option_list: comments
    answer: A
    error_type: missed_paraphrase
    evidence: put your name down beforehand
    explanation: To “put your name down beforehand” is to book. It is a display, so visitors watch and do not take part.
  - id: q4
    question_type: matching_features
    difficulty_band: 6
    prompt: Puppet theatre
    option_list: comments
    answer: D
    error_type: missed_paraphrase
    evidence: it will only go ahead if the rain stays away
    explanation: The show will not happen if it rains. Puppets suggest children, but this story is for adults.
  - id: q5
    question_type: matching_features
    difficulty_band: 5.5
    prompt: History walk
    option_list: comments
    answer: E
    error_type: missed_paraphrase
    evidence: the little ones will love it
    explanation: “The little ones” are young children. An author leads the walk, but no prize is mentioned.
  - id: q6
    question_type: matching_features
    difficulty_band: 6
    prompt: Concert
    option_list: comments
    answer: C
    error_type: missed_paraphrase
    evidence: Anyone who has an instrument is welcome to turn up and join in.
    explanation: “Join in” means take part. You can just “turn up”, so there is no need to book.
  - id: q7
    question_type: multiple_choice
    difficulty_band: 6.5
    prompt: Which TWO things does the presenter advise visitors to do?
    options:
      - Carry cash
      - Bring their own drinks
      - Arrive early
      - Take something to sit on
      - Use public transport
    answers: [D, E]
    error_type: missed_paraphrase
    evidence: a folding chair is a good idea. And as the town centre will be closed to traffic, leave the car at home and come by bus or train
    explanation: A folding chair is something to sit on, and buses and trains are public transport. Cash and drinks are not needed, as there are card machines and taps.
  - id: q8
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What does he like about the festival food?
    options:
      - It is good value.
      - It is locally produced.
      - It is very varied.
    answer: B
    error_type: missed_paraphrase
    evidence: everything on sale has been grown, caught or baked within ten miles of the town
    explanation: Food from within ten miles is local. He admits that it is cheaper elsewhere and that the choice is small.
