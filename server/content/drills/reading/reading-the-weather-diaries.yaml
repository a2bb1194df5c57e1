id: reading-the-weather-diaries
title: The weather diaries
criterion: reading_evaluating_statements
band: 5.5
minutes: 10
summary: Tell False from Not Given in a life story.
introduction: Do the statements agree with the information in the passage? The people and places named in this passage are
  invented.
passage:
  - On her fifteenth birthday in 1871, Agnes Thorne was given a thermometer by her uncle. The next morning she hung it on
    the north wall of the family farmhouse and wrote down the temperature. She continued to do so, at nine o'clock every
    day, for the next sixty-two years. She had left school at twelve and never received any scientific training, but she
    taught herself from library books and later built her own instrument for measuring rain.
  - Thorne recorded much more than numbers. She noted the day on which the first swallow arrived each spring, the day the
    oak trees came into leaf and the day the village pond froze. She rarely left the farm. On the few occasions when she
    was away or ill, her younger brother took the measurements for her, and she marked these entries with a small cross,
    as she did not completely trust them.
  - In 1902, she wrote to a scientific society in the capital and offered it a copy of her records. The society never replied.
    After her death, the forty-three notebooks were put in a wooden chest, where they stayed until the farm was sold in
    2009. The new owners came across them while repairing the roof and took them to the local museum. Mice had damaged two
    of the notebooks, but the rest were in excellent condition.
  - The museum contacted Dr Yusuf Karim, a climate scientist. Older weather records exist, he explains, but most were made
    in towns, which became warmer as they grew. Thorne's are especially useful because the land around her farm has hardly
    changed. Computers could not read her tiny handwriting, so the museum put photographs of the pages online and asked
    the public for help. Karim thought that typing them up would take a year. Three thousand volunteers finished the job
    in seven weeks.
  - Karim has since placed modern instruments at the same farm. His results show that winters there are now wetter than
    in Thorne's time, and that the oaks come into leaf about twelve days earlier. The pond, which she saw frozen in most
    years, has frozen only twice since he began his study.
  - The notebooks are now on display in the museum, together with the thermometer, which still works. Children from the
    village school have also started a weather diary of their own. They take their measurements at nine o'clock.
items:
  - id: q1
    question_type: true_false_not_given
    difficulty_band: 5
    prompt: Thorne was still at school when she began to record the temperature.
    answer: 'False'
    error_type: missed_paraphrase
    evidence: She had left school at twelve
    explanation: She began the day after her fifteenth birthday, and she had left school at twelve. The two ages make the
      statement impossible.
  - id: q2
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Thorne's diaries include information about plants and birds.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: She noted the day on which the first swallow arrived each spring, the day the oak trees came into leaf
    explanation: A swallow is a bird and an oak is a plant. The statement uses general words for the passage's examples.
  - id: q3
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: Thorne's brother disliked taking the measurements.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: her younger brother took the measurements for her, and she marked these entries with a small cross
    explanation: We learn how she felt about his work. We are not told how he felt about doing it.
  - id: q4
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: The scientific society sent Thorne a letter refusing her offer.
    answer: 'False'
    error_type: missed_paraphrase
    evidence: The society never replied.
    explanation: The society did not answer at all, so there was no letter. It did not accept her offer, which makes True
      tempting.
  - id: q5
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: The notebooks were found during work on a building.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: The new owners came across them while repairing the roof
    explanation: To “come across” something is to find it, and “repairing the roof” is work on a building. The words are
      different, but the idea is given.
  - id: q6
    question_type: true_false_not_given
    difficulty_band: 5.5
    prompt: Most of the volunteers lived in the area near the museum.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: Three thousand volunteers finished the job in seven weeks.
    explanation: We know how many volunteers there were, but not where they lived. Working online does not prove that they
      were far away.
  - id: q7
    question_type: true_false_not_given
    difficulty_band: 5
    prompt: The records were typed up more quickly than Karim had expected.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: Karim thought that typing them up would take a year. Three thousand volunteers finished the job in seven weeks.
    explanation: He expected a year, and it took seven weeks. You need both sentences to see the comparison.
  - id: q8
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: Summers at the farm are drier now than in Thorne's time.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: winters there are now wetter than in Thorne's time
    explanation: The passage describes rain in winter only. Wetter winters tell us nothing about summers, so False is wrong
      too.
