id: reading-a-language-comes-back
title: A language comes back
criterion: reading_inference
band: 6.5
minutes: 12
summary: Draw conclusions from figures, examples and contrasts.
introduction: Read the passage and choose the answer that its clues support. The language, people and places in this passage
  are invented.
passage:
  - The census of 1971 recorded just 340 speakers of Verrish, the old language of the Tolmar peninsula. Ten years later,
    after a popular singer had released an album in it, the figure was 2,100. No classes had been held in the interval,
    and nearly all of the additional speakers were over sixty. They belonged to a generation that had been made to stand
    in the corner at school for using the language, and most had taken care never to speak it in front of their own children.
  - It was those children who, as adults, founded the first Verrish-language school. It opened in 1988 in a room above a
    garage, with seven pupils and textbooks made by pasting handwritten translations over the printed words. The education
    ministry, which had ignored eleven letters requesting support, took no notice until the school's examination results
    became the best in the region. Its website now describes the school as “one of our proudest initiatives”.
  - There are nine such schools today, and all have waiting lists. Whether this reflects a passion for the language is uncertain.
    Their classes are roughly half the size of those elsewhere, and when the schools offered free evening lessons so that
    parents could learn alongside their children, the course was cancelled for lack of interest.
  - The linguist Oona Keane spent a year observing the pupils. She found that by the age of eleven they could discuss fractions
    or volcanoes in Verrish with complete confidence. She also noticed that they changed to the national language at the
    precise moment when they passed through the door to the playground. When she asked one boy why, he explained patiently
    that he did not know how to say anything funny in Verrish, or anything rude.
  - The surviving native speakers could certainly teach him, but the two groups seldom talk. The schools use a standard
    form, drawn up by a committee that replaced every borrowed word with a newly invented one. Bram Tolley, a ninety-year-old
    fisherman who spoke nothing but Verrish until he was six, was once invited to address a class, and had his vocabulary
    corrected by a girl of nine. He has been busy on each occasion that he has been asked since. He listens to the Verrish
    news on the radio, he says, and then to the national news to find out what has happened.
  - Keane's report made only one recommendation, and it was not for more schools. As a result, a modest grant now pays for
    a football club, a boat-repair workshop and a weekly card game, at each of which teenagers are outnumbered by pensioners
    and no teacher is present. It is too early to judge the outcome. Last spring, however, an insulting remark about a head
    teacher appeared on a bus shelter, in perfectly natural Verrish. Keane keeps a photograph of it above her desk.
option_lists:
  endings:
    title: Sentence endings
    options:
      - changed their attitude because of exam results.
      - gave in to pressure from local families.
      - had known the language since childhood.
      - were attracted by the teaching conditions.
      - wanted to study the language for themselves.
      - had picked up the language from popular songs.
items:
  - id: q1
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: The people who first appeared as speakers in the 1981 census probably
    option_list: endings
    answer: C
    error_type: unsupported_inference
    evidence: No classes had been held in the interval, and nearly all of the additional speakers were over sixty.
    explanation: They had been punished for speaking Verrish at school, so they already knew it. The album made them
      willing to admit this; it did not teach them.
  - id: q2
    question_type: sentence_endings
    difficulty_band: 6
    prompt: Officials at the education ministry probably
    option_list: endings
    answer: A
    error_type: writer_attitude
    evidence: took no notice until the school's examination results became the best in the region
    explanation: The ministry became proud of the school only after its results were the best. The families' eleven
      letters had no effect.
  - id: q3
    question_type: sentence_endings
    difficulty_band: 6.5
    prompt: Many of the parents who chose the nine schools probably
    option_list: endings
    answer: D
    error_type: unsupported_inference
    evidence: Their classes are roughly half the size of those elsewhere
    explanation: Small classes are attractive teaching conditions. The parents showed no wish to study Verrish, even when
      the lessons were free.
  - id: q4
    question_type: single_choice
    difficulty_band: 6
    prompt: What can be inferred about the pupils' Verrish?
    options:
      - It is too limited for studying science.
      - It suits schoolwork better than social life.
      - It is forbidden in the school playground.
      - It gets weaker after they reach the age of eleven.
    answer: B
    error_type: unsupported_inference
    evidence: he did not know how to say anything funny in Verrish, or anything rude
    explanation: They can discuss school subjects but cannot joke. They change language by choice, and no rule is mentioned.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why has Tolley probably not returned to the school?
    options:
      - He was offended by his first visit.
      - The teachers have not invited him again.
      - He has forgotten much of his Verrish.
      - His fishing leaves him no free time.
    answer: A
    error_type: unsupported_inference
    evidence: had his vocabulary corrected by a girl of nine. He has been busy on each occasion that he has been asked since.
    explanation: Being “busy” every time is a polite excuse after a child corrected him. He has been asked again, so invitations
      are not the problem.
  - id: q6
    question_type: single_choice
    difficulty_band: 7
    prompt: What does Tolley's remark about the news imply?
    options:
      - Official Verrish is barely recognisable to him.
      - He suspects the Verrish station of political bias.
      - The national news is broadcast more often.
      - The Verrish station reports only local events.
    answer: A
    error_type: unsupported_inference
    evidence: He listens to the Verrish news on the radio, he says, and then to the national news to find out what has happened.
    explanation: The paragraph is about the committee's invented words, and he jokes that he cannot follow them. The station's
      choice of stories is never discussed.
  - id: q7
    question_type: single_choice
    difficulty_band: 6.5
    prompt: What did Keane's report most probably recommend?
    options:
      - More sport in the school timetable
      - Practical job skills for school leavers
      - Training retired people to work as teachers
      - Informal contact between the generations
    answer: D
    error_type: unsupported_inference
    evidence: at each of which teenagers are outnumbered by pensioners and no teacher is present
    explanation: All three activities bring young and old together outside lessons. Sport and job skills each explain only
      one of them.
  - id: q8
    question_type: single_choice
    difficulty_band: 7
    prompt: Why does Keane probably keep the photograph?
    options:
      - It is evidence that the grant has been wasted.
      - It suggests the young are making the language their own.
      - It supports her low opinion of a particular head teacher.
      - It shows that the schools teach spelling well.
    answer: B
    error_type: writer_attitude
    evidence: an insulting remark about a head teacher appeared on a bus shelter, in perfectly natural Verrish
    explanation: Pupils once could not be rude in Verrish, so the remark is a sign of progress. She cares about its language,
      not about the head teacher.
