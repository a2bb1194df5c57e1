id: reading-the-painting-in-the-corridor
title: The painting in the corridor
criterion: reading_inference
band: 5.5
minutes: 10
summary: Work out people's reasons and feelings from what they do.
introduction: Read the passage and choose the answer that its clues support. The people and places named in this passage
  are invented.
passage:
  - For eighty years, a small painting of a girl with a lemon hung in the Marsh End Gallery, in the corridor between the
    coat room and the toilets. Its label said “Artist unknown”. It did not appear in the guidebook, and when the gallery's
    roof leaked in 1998, staff carried every other picture to safety before anyone remembered it.
  - In 2019, the painting was sent away for cleaning. The restorer, Lucia Ferro, had been working on it for two days when
    she removed some brown dirt from one corner and saw the letters “J.V.D.” She put down her tools and checked a reference
    book. Then, although it was nearly midnight, she telephoned the gallery's director at home. Jan van Doorn is one of
    the most admired painters of the seventeenth century, and only thirty of his works were known.
  - The director, Martin Oakes, asked her to tell nobody. Ten years earlier, he had invited the newspapers to see a “Roman”
    statue, which a visitor later recognised as a modern garden ornament. This time he sent the painting to three different
    laboratories. All three reported that the wood and the paint were of the right age. Even then, he waited for the opinions
    of two more experts before making an announcement.
  - The girl with the lemon now has a room of her own, with a guard at the door. In the past, the gallery received about
    two hundred visitors a week. It now receives that many before lunch. The art critic of the local newspaper has written
    that “nobody could walk past this picture without seeing that it is a masterpiece”. He has been visiting the gallery
    every month for twenty-five years and had never mentioned it before.
  - A foreign collector has offered enough money to pay for a completely new building. Oakes, who still has to put buckets
    on the floor when it rains, kept the letter on his desk for several weeks and read it many times. In the end, he said
    no.
  - One person has mixed feelings about the discovery. Edna Pike has cleaned the gallery's floors since 1985, and she always
    used to eat her sandwiches on the bench in the corridor, although the staff room was warmer. “I'm pleased for her, of
    course,” she says, looking at the backs of the crowd. “But we used to have such nice quiet lunches together.”
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 5
    prompt: What can we understand about the painting when the roof leaked?
    options:
      - It was the last picture to be moved.
      - It lost its original label.
      - It was put in the corridor for safety.
      - It was badly damaged by the water.
    answer: A
    error_type: unsupported_inference
    evidence: staff carried every other picture to safety before anyone remembered it
    explanation: Staff took “every other picture” first, so this one was last. It was already in the corridor, and no
      damage is mentioned.
  - id: q2
    question_type: single_choice
    difficulty_band: 5
    prompt: Why had the painter probably not been identified before 2019?
    options:
      - He was missing from the reference books.
      - His initials could not be seen.
      - The picture was unlike his other works.
      - The label named another artist.
    answer: B
    error_type: unsupported_inference
    evidence: she removed some brown dirt from one corner and saw the letters
    explanation: The letters of his name were under the dirt until Ferro cleaned it off. The label named no artist, and we
      are not told what his other works look like.
  - id: q3
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why did Oakes probably order so many checks?
    options:
      - He thought that Ferro was dishonest.
      - He did not want to be embarrassed again.
      - The laboratories disagreed with each other.
      - The newspapers had asked for proof.
    answer: B
    error_type: unsupported_inference
    evidence: he had invited the newspapers to see a “Roman” statue, which a visitor later recognised as a modern garden
      ornament
    explanation: He had once made a public mistake and wanted to avoid another. The laboratories all agreed, and the newspapers
      did not yet know.
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: How long does the gallery now take to receive two hundred visitors?
    options:
      - About a week
      - About two days
      - About half a day
      - About half an hour
    answer: C
    error_type: unsupported_inference
    evidence: the gallery received about two hundred visitors a week. It now receives that many before lunch.
    explanation: “That many” means two hundred, and “before lunch” means in one morning. A week is how long it took in the
      past.
  - id: q5
    question_type: single_choice
    difficulty_band: 6.5
    prompt: Why does the writer mention the art critic's monthly visits?
    options:
      - To show that his opinion can be trusted
      - To praise his loyalty to the gallery
      - To explain how he heard the news first
      - To raise doubts about what he has written
    answer: D
    error_type: writer_attitude
    evidence: He has been visiting the gallery every month for twenty-five years and had never mentioned it before.
    explanation: He says that nobody could miss its quality, but he seems to have missed it himself for twenty-five years.
      His many visits weaken his claim instead of supporting it.
  - id: q6
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What does paragraph E suggest about the collector's offer?
    options:
      - Oakes forgot to reply to it for weeks.
      - Oakes thought it was too low.
      - Oakes found it hard to refuse.
      - Oakes did not understand it.
    answer: C
    error_type: unsupported_inference
    evidence: kept the letter on his desk for several weeks and read it many times
    explanation: The gallery needs money, and he kept returning to the letter. Reading it many times shows that he had not
      forgotten it.
  - id: q7
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What can we understand about the gallery's building?
    options:
      - An old problem has not been solved.
      - It has recently been made larger.
      - It is going to be replaced soon.
      - Its floors are not cleaned properly.
    answer: A
    error_type: unsupported_inference
    evidence: still has to put buckets on the floor when it rains
    explanation: The roof leaked in 1998, and the buckets show that it still does. A new building was possible only if the
      painting was sold.
  - id: q8
    question_type: single_choice
    difficulty_band: 6
    prompt: What can we understand about Edna Pike?
    options:
      - She had guessed that the painting was valuable.
      - She misses a colleague who has become famous.
      - She dislikes the extra work that the crowds make.
      - She gave up some comfort to be near the painting.
    answer: D
    error_type: unsupported_inference
    evidence: she always used to eat her sandwiches on the bench in the corridor, although the staff room was warmer
    explanation: She chose the colder corridor, where the picture hung. “Her” is the girl in the picture, not a real
      colleague.
