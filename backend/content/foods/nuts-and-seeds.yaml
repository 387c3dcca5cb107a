- name: almonds
  spellings: [whole almonds, raw almonds]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almond]
  fodmap: 12 g
  cup: 143 g
  each: 1.2 g

- name: sliced almonds
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almond]
  fodmap: 12 g
  cup: 92 g

- name: slivered almonds
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almond]
  fodmap: 12 g
  cup: 108 g

- name: pecans
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pecan]
  fodmap: 20 g
  cup: 109 g

- name: pecan halves
  short: [pecans, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pecan]
  fodmap: 20 g
  cup: 99 g
  each: 1.5 g

- name: walnuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnut]
  fodmap: 30 g
  cup: 117 g

- name: walnut halves
  short: [walnuts, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnut]
  fodmap: 30 g
  cup: 100 g
  each: 2 g

- name: cashews
  spellings: [raw cashews]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [cashew]
  fodmap: high
  cup: 137 g
  buy: Raw and unsalted

- name: pistachios
  spellings: [shelled pistachios]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pistachio]
  fodmap: high
  cup: 123 g

- name: hazelnuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [hazelnut]
  fodmap: 15 g
  cup: 135 g

- name: macadamia nuts
  spellings: [macadamias]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [macadamia]
  fodmap: 40 g
  cup: 134 g

- name: pine nuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pine nut]
  fodmap: 14 g
  cup: 135 g

- name: almond butter
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almond]
  fodmap: 20 g
  cup: 250 g
  buy: Only almonds and salt

- name: cashew butter
  aisle: Nuts & Seeds
  classes: [nut]
  families: [cashew]
  fodmap: high
  cup: 256 g
  buy: Only cashews and salt

- name: sunflower seed butter
  spellings: [sunflower butter]
  short: [seed butter]
  aisle: Nuts & Seeds
  families: [sunflower]
  fodmap: 6 g
  cup: 256 g
  buy: Unsweetened; for a nut allergy, made away from nuts

- name: tahini
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 30 g
  cup: 240 g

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
  families: [sunflower]
  fodmap: 6 g
  cup: 140 g

- name: pumpkin seeds
  spellings: [pepitas]
  short: [seeds]
  aisle: Nuts & Seeds
  families: [pumpkin, squash]
  fodmap: 23 g
  cup: 129 g

- name: chia seeds
  spellings: [chia]
  short: [seeds]
  aisle: Nuts & Seeds
  families: [chia]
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
  families: [poppy seed]
  fodmap: 24 g
  cup: 140 g
