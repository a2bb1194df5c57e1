id: reading-a-library-of-tools
title: A library of tools
criterion: reading_inference
band: 5
minutes: 10
summary: Use clues in the text to work out what is not said directly.
introduction: Read the passage and choose the answer that its clues support. The people and places named in this passage
  are invented.
passage:
  - When Dora Whitlock moved into her first flat in Eastmere, she bought an electric drill to put up two shelves. Six years
    later, she found it at the back of a cupboard, covered in dust. She asked her neighbours and discovered that there were
    eleven drills in her building. Nobody could remember using one that year. The next spring, she opened the Eastmere Tool
    Library in an empty shop.
  - The library works like any other, except that members take home ladders and saws instead of books. Before it opened,
    Whitlock put a notice in the local newspaper asking for unwanted tools. She cleared one shelf for them. Two weeks later,
    she had to borrow her brother's garage, and she put a second notice in the newspaper asking people to stop.
  - Her bank manager had warned her that people would never bring the tools back. Whitlock smiles when she remembers this.
    Of the nine thousand loans made so far, only four have not been returned. Many tools come back cleaner than when they
    left, and one broken lawnmower came back repaired, with a box of chocolates on top.
  - Some things are more popular than others. From April to August, members who want garden equipment must put their names
    on a list and wait for up to three weeks. In December, the same machines sit on the shelves. The carpet cleaner is out
    almost every day of the year, and Whitlock is saving up for a second one.
  - At first, Len Harker, who owns the hardware shop across the road, refused to say good morning to her. Then he began
    to notice that people who borrowed a drill came to him for screws, and people who borrowed a ladder came to him for
    paint. These days there is a poster for the library in his window.
  - Whitlock has learned that lending a tool is not always enough. In the first year, several members returned a saw after
    a week and said quietly that they had not known how to switch it on. Now a retired builder called Joe sits by the door
    on Saturdays and answers questions. He is supposed to finish at twelve, and he is not paid, but he is usually still
    there, talking and laughing, when Whitlock locks up at five.
items:
  - id: q1
    question_type: single_choice
    difficulty_band: 4.5
    prompt: What does paragraph A suggest about Whitlock?
    options:
      - Her neighbours' answers gave her an idea.
      - She opened the library soon after moving in.
      - She often borrowed her neighbours' tools.
      - She enjoyed doing jobs around her flat.
    answer: A
    error_type: unsupported_inference
    evidence: Nobody could remember using one that year. The next spring, she opened the Eastmere Tool Library
    explanation: She opened the library just after learning that nobody used their drills. That was over six years after
      she moved in, and her own drill was covered in dust.
  - id: q2
    question_type: single_choice
    difficulty_band: 5
    prompt: What can we understand about the first newspaper notice?
    options:
      - It made some of her neighbours angry.
      - It was seen by very few people.
      - It brought more tools than expected.
      - It contained the wrong address.
    answer: C
    error_type: unsupported_inference
    evidence: She cleared one shelf for them. Two weeks later, she had to borrow her brother's garage
    explanation: She prepared one shelf but needed a garage, so she got far more than she expected. The second notice was
      to stop the gifts, not to correct a mistake.
  - id: q3
    question_type: single_choice
    difficulty_band: 5
    prompt: How does Whitlock probably feel now about the bank manager's warning?
    options:
      - Grateful, because it made her careful
      - Annoyed, because it delayed her plans
      - Sorry, because she ignored it
      - Amused, because it turned out to be wrong
    answer: D
    error_type: writer_attitude
    evidence: Of the nine thousand loans made so far, only four have not been returned.
    explanation: She smiles, and nearly every tool has come back, so the manager was wrong. There is no sign that the
      warning changed what she did.
  - id: q4
    question_type: single_choice
    difficulty_band: 5
    prompt: What does the story of the lawnmower suggest about members?
    options:
      - They are mostly trained mechanics.
      - They are worried about paying fines.
      - They are grateful for the library.
      - They are often careless with tools.
    answer: C
    error_type: unsupported_inference
    evidence: one broken lawnmower came back repaired, with a box of chocolates on top
    explanation: Cleaning, repairing and giving chocolates are ways of saying thank you. One repair does not show that most
      members are mechanics.
  - id: q5
    question_type: single_choice
    difficulty_band: 4.5
    prompt: What can we understand from paragraph D?
    options:
      - The library closes for part of the winter.
      - Members may keep a tool for three weeks.
      - Garden machines are repaired in December.
      - The library owns just one carpet cleaner.
    answer: D
    error_type: unsupported_inference
    evidence: Whitlock is saving up for a second one
    explanation: If she is saving for “a second one”, she has only one now. Three weeks is how long members wait for a
      tool, not how long they keep it.
  - id: q6
    question_type: single_choice
    difficulty_band: 5.5
    prompt: What can we understand about Len Harker?
    options:
      - He has gained business from the library.
      - He has started to borrow tools himself.
      - He has given the library screws and paint.
      - He is paid to advertise the library.
    answer: A
    error_type: unsupported_inference
    evidence: people who borrowed a drill came to him for screws, and people who borrowed a ladder came to him for paint
    explanation: The library's members buy screws and paint at his shop. That explains the poster; nothing says that he is
      paid to show it.
  - id: q7
    question_type: single_choice
    difficulty_band: 5.5
    prompt: Why did the library probably ask Joe to come in?
    options:
      - Some members had been badly injured.
      - Tools were being stolen on Saturdays.
      - Whitlock wanted a day off.
      - Some members lacked practical skills.
    answer: D
    error_type: unsupported_inference
    evidence: several members returned a saw after a week and said quietly that they had not known how to switch it on
    explanation: Members did not know how to use the tools, and Joe answers their questions. He sits by the door to help,
      not to stop thieves.
  - id: q8
    question_type: single_choice
    difficulty_band: 5
    prompt: What does the last sentence suggest about Joe?
    options:
      - He is in charge of closing the library.
      - He prefers to start in the afternoon.
      - He chooses to do more hours than he has to.
      - He finds the questions tiring.
    answer: C
    error_type: unsupported_inference
    evidence: he is not paid, but he is usually still there, talking and laughing
    explanation: He stays five hours longer than he needs to, without pay, and he is laughing, so it is his choice. It is
      Whitlock who locks up.
