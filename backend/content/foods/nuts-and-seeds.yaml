- name: almonds
  plural: almonds
  spellings: [whole almonds, raw almonds]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  cup: 143 g
  each: 1.2 g

- name: sliced almonds
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  cup: 92 g

- name: slivered almonds
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  cup: 108 g

- name: pecans
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pecans]
  fodmap: 20 g
  cup: 109 g

- name: pecan halves
  short: [pecans, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pecans]
  fodmap: 20 g
  cup: 99 g
  each: 1.5 g

- name: walnuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnuts]
  fodmap: 30 g
  cup: 117 g

- name: walnut halves
  short: [walnuts, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnuts]
  fodmap: 30 g
  cup: 100 g
  each: 2 g

- name: cashews
  spellings: [raw cashews]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [cashews]
  fodmap: high
  cup: 137 g
  buy: Raw and unsalted

- name: pistachios
  spellings: [shelled pistachios]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pistachios]
  fodmap: high
  cup: 123 g
  buy: Shelled and unsalted

- name: hazelnuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [hazelnuts]
  fodmap: 15 g
  cup: 135 g

- name: macadamia nuts
  spellings: [macadamias]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [macadamia nuts]
  fodmap: 40 g
  cup: 134 g

- name: pine nuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pine nuts]
  fodmap: 14 g
  cup: 135 g

- name: almond butter
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 20 g
  cup: 250 g
  buy: Only almonds and salt

- name: cashew butter
  aisle: Nuts & Seeds
  classes: [nut]
  families: [cashews]
  fodmap: high
  cup: 256 g
  buy: Only cashews and salt

- name: sunflower seed butter
  spellings: [sunflower butter]
  short: [seed butter]
  aisle: Nuts & Seeds
  families: [sunflower seeds]
  fodmap: 6 g
  cup: 256 g
  buy: Unsweetened; for a nut allergy, labeled nut-free

- name: tahini
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 30 g
  cup: 240 g
  buy: Only sesame seeds

- name: sesame seeds
  spellings: [white sesame seeds]
  short: [sesame, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  cup: 144 g

- name: toasted sesame seeds
  short: [sesame, sesame seeds, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  cup: 144 g

- name: black sesame seeds
  short: [sesame, sesame seeds, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  cup: 144 g

- name: sunflower seeds
  short: [seeds]
  aisle: Nuts & Seeds
  families: [sunflower seeds]
  fodmap: 6 g
  cup: 140 g
  buy: Hulled; for a nut allergy, labeled nut-free

- name: pumpkin seeds
  spellings: [pepitas]
  short: [seeds]
  aisle: Nuts & Seeds
  families: [pumpkin, squash]
  fodmap: 23 g
  cup: 129 g
  buy: Hulled; for a nut allergy, labeled nut-free

- name: chia seeds
  spellings: [chia]
  short: [seeds]
  aisle: Nuts & Seeds
  families: [chia seeds]
  fodmap: 24 g
  cup: 165 g

- name: ground flaxseed
  spellings: [flaxseed meal, ground flax]
  short: [flax, flaxseed]
  aisle: Nuts & Seeds
  families: [flax]
  fodmap: 15 g
  cup: 112 g

- name: flaxseeds
  spellings: [whole flaxseeds, flax seeds]
  short: [flax, seeds]
  aisle: Nuts & Seeds
  families: [flax]
  fodmap: 15 g
  cup: 168 g

- name: hemp hearts
  spellings: [hemp seeds]
  short: [hemp, seeds]
  aisle: Nuts & Seeds
  families: [hemp]
  fodmap: 20 g
  cup: 160 g

- name: poppy seeds
  short: [seeds]
  aisle: Nuts & Seeds
  families: [poppy seeds]
  fodmap: 24 g
  cup: 140 g
