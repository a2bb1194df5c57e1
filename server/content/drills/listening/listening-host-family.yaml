id: listening-host-family
title: Arriving at a host family
criterion: listening_paraphrase
band: 5
minutes: 6
summary: Match simple ideas that are said in different words.
introduction: You will hear a student, Marco, talking to his host on his first day in her home.
script:
  part: 1
  speakers: {Host: slt, Marco: rms}
  lines:
    - speaker: Host
      text: Come in, Marco. How was your journey?
    - speaker: Marco
      text: The seats were comfortable, and the ticket was quite cheap. But the train arrived two hours after it should have.
    - speaker: Host
      text: Oh dear. Well, here's your room. It isn't very big, and it doesn't get much sun, but it's at the back of the house, so you won't hear any noise at all.
    - speaker: Marco
      text: It's very nice. Thank you.
    - speaker: Host
      text: Now, is there anything you don't eat?
    - speaker: Marco
      text: I'm happy with fish, and I love cheese and milk. But I never have beef, chicken, lamb or anything like that.
    - speaker: Host
      text: I'll remember. We have dinner at seven. If you can't be here by then, just send me a text, and I'll keep yours warm.
    - speaker: Marco
      text: Of course. What's the best way to get to the college?
    - speaker: Host
      text: There's a bus, but it's always full, and the road is too busy for a bicycle. I'd go on foot if I were you. It only takes a quarter of an hour.
    - speaker: Marco
      text: Good. And who else is in the family?
    - speaker: Host
      text: There's my husband, Alan. You'll usually find him outside, looking after his flowers and vegetables.
    - speaker: Marco
      text: And you have two children, I think?
    - speaker: Host
      text: That's right. Lucy is seventeen. She used to play a lot of tennis, but these days she spends every free minute on the piano or the guitar.
    - speaker: Marco
      text: And your son?
    - speaker: Host
      text: Ben is twelve. He's always in the kitchen, but don't expect him to make you a meal. He just likes the big table, where he can sit with his paints and pencils and make pictures.
    - speaker: Marco
      text: I'm looking forward to meeting them all.
option_lists:
  hobbies:
    title: Hobbies
    options:
      - Art
      - Cooking
      - Gardening
      - Sport
      - Music
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4.5
    prompt: What was the problem with Marco’s journey?
    options:
      - It was expensive.
      - It was delayed.
      - It was uncomfortable.
    answer: B
    error_type: missed_paraphrase
    evidence: the train arrived two hours after it should have
    explanation: A train that arrives after it should is delayed. He says the ticket was cheap and the seats were comfortable.
  - id: q2
    question_type: single_choice
    difficulty_band: 4.5
    prompt: The host says that Marco’s room is
    options:
      - spacious.
      - bright.
      - quiet.
    answer: C
    error_type: missed_paraphrase
    evidence: you won't hear any noise at all
    explanation: No noise means quiet. She mentions size and sun, but says the room is not big and gets little sun.
  - id: q3
    question_type: single_choice
    difficulty_band: 4.5
    prompt: What does Marco not eat?
    options:
      - Meat
      - Seafood
      - Dairy products
    answer: A
    error_type: missed_paraphrase
    evidence: I never have beef, chicken, lamb or anything like that
    explanation: Beef, chicken and lamb are all meat. He is happy with fish, cheese and milk.
  - id: q4
    question_type: single_choice
    difficulty_band: 5.5
    prompt: If Marco is going to be late for dinner, he should
    options:
      - phone before seven.
      - tell his host at breakfast.
      - write his host a message.
    answer: C
    error_type: missed_paraphrase
    evidence: If you can't be here by then, just send me a text
    explanation: To “send a text” is to write a message. Seven is the time of dinner, and she does not ask him to phone.
  - id: q5
    question_type: single_choice
    difficulty_band: 5
    prompt: How does the host advise Marco to get to college?
    options:
      - By walking
      - By cycling
      - By public transport
    answer: A
    error_type: missed_paraphrase
    evidence: I'd go on foot if I were you.
    explanation: “On foot” means walking. She mentions the bus and a bicycle only to say why they are bad ideas.
  - id: q6
    question_type: matching_features
    difficulty_band: 5
    heading: What is each person’s main hobby now?
    prompt: Alan
    option_list: hobbies
    answer: C
    error_type: missed_paraphrase
    evidence: looking after his flowers and vegetables
    explanation: Looking after flowers and vegetables outside is gardening. He grows the vegetables; nobody says he cooks them.
  - id: q7
    question_type: matching_features
    difficulty_band: 5
    prompt: Lucy
    option_list: hobbies
    answer: E
    error_type: keyword_match
    evidence: these days she spends every free minute on the piano or the guitar
    explanation: The piano and the guitar mean music. Tennis is something she “used to” play.
  - id: q8
    question_type: matching_features
    difficulty_band: 5.5
    prompt: Ben
    option_list: hobbies
    answer: A
    error_type: keyword_match
    evidence: he can sit with his paints and pencils and make pictures
    explanation: Making pictures with paints and pencils is art. He sits in the kitchen, but he does not cook.
