id: lesson-writing-coherence-and-cohesion
title: Making your ideas easy to follow
criterion: writing_coherence_and_cohesion
minutes: 6
drill: writing-choose-linking-words
blocks:
  - kind: paragraph
    text: Coherence means that your ideas come in a logical order. Cohesion means that your sentences are connected. Order comes first, because no linking word can repair a paragraph whose ideas are mixed up.
  - kind: heading
    text: One paragraph, one idea
  - kind: paragraph
    text: Most essays need an introduction, two or three body paragraphs and a conclusion. Begin each body paragraph with a topic sentence that gives its main idea. Every other sentence should explain or support that idea. If a sentence does not, move it or remove it.
  - kind: example
    text: Studying online saves money. Students can live with their parents instead of renting a room. They also avoid the daily cost of travelling to a campus.
    note: The topic sentence promises a paragraph about money, and both details keep that promise. A sentence about feeling lonely would belong in another paragraph.
  - kind: heading
    text: Choose links by meaning
  - kind: paragraph
    text: Decide how two ideas are related before you choose a word to join them.
  - kind: list
    items:
      - "To add a point: also, in addition, furthermore"
      - "To show a contrast: but, however, although, despite"
      - "To give a reason: because, since, because of"
      - "To give a result: so, therefore, as a result"
      - "To give an example: for instance, such as"
  - kind: paragraph
    text: Links with the same meaning often need different grammar. “Although” is followed by a subject and a verb. “Despite” is followed by a noun or an -ing form. “However” usually starts a new sentence and has a comma after it.
  - kind: example
    text: Although the rent is high, the area is popular. Despite the high rent, the area is popular. The rent is high. However, the area is popular.
    note: "These are three correct ways to show one contrast. Use only one link each time: “Although the rent is high, but …” is wrong."
  - kind: heading
    text: Refer back
  - kind: paragraph
    text: "If every sentence begins with “Moreover” or “Furthermore”, your writing sounds mechanical. Good writers often connect sentences by pointing back to something that the reader already knows. Use a pronoun such as “it” or “they”, or use “this” with a noun that sums up the idea: this problem, this change, this approach."
  - kind: example
    text: Many young doctors are moving abroad. This trend has left some hospitals short of staff. They now have to close wards at weekends.
    note: “This trend” sums up the first sentence well. But “they” could mean the doctors, the hospitals or the staff. “These hospitals” would be clear.
  - kind: tip
    text: When you finish, read only the first sentence of each paragraph. Together, they should give a short summary of your whole answer.
