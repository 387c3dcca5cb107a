- name: almonds
  id: almonds
  plural: almonds
  spellings: [whole almonds, raw almonds]
  sorts: [Marcona almonds, salted almonds]
  short: [nuts, Marcona]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  fodmapTypes: [oligosaccharides]
  cup: 143 g
  each: 1.2 g
  sold: weight
  caution: whole nuts

- name: sliced almonds
  id: sliced-almonds
  spellings: [flaked almonds, almond flakes]
  sorts: [blanched sliced almonds]
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  fodmapTypes: [oligosaccharides]
  cup: 92 g
  sold: weight

- name: slivered almonds
  id: slivered-almonds
  spellings: [almond slivers]
  sorts: [blanched slivered almonds]
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  fodmapTypes: [oligosaccharides]
  cup: 108 g
  sold: weight
  caution: whole nuts

- name: pecans
  id: pecans
  plural: pecans
  spellings: [pecan nuts]
  sorts: [salted pecans]
  short: [nuts]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: [nut]
  families: [pecans]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 109 g
  each: 3 g
  sold: weight
  caution: whole nuts

- name: pecan halves
  id: pecan-halves
  plural: pecan halves
  otherNames: [pecan nuts]
  short: [pecans, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pecans]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 99 g
  each: 1.5 g
  sold: weight
  caution: whole nuts

- name: walnuts
  id: walnuts
  plural: walnuts
  sorts: [black walnuts]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnuts]
  fodmap: 30 g
  fodmapTypes: [oligosaccharides]
  cup: 117 g
  each: 4 g
  sold: weight
  caution: whole nuts

- name: walnut halves
  id: walnut-halves
  plural: walnut halves
  short: [walnuts, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [walnuts]
  fodmap: 30 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  each: 2 g
  sold: weight
  caution: whole nuts

- name: cashews
  id: cashews
  plural: cashews
  spellings: [raw cashews, cashew nuts]
  short: [nuts]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: [nut]
  families: [cashews]
  fodmap: high
  cup: 137 g
  each: 1.6 g
  sold: weight
  buy: Raw and unsalted
  caution: whole nuts

- name: pistachios
  id: pistachios
  plural: pistachios
  spellings: [shelled pistachios, pistachio nuts, green pistachios]
  short: [nuts]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: [nut]
  families: [pistachios]
  fodmap: high
  cup: 123 g
  each: 0.7 g
  sold: weight
  buy: Shelled and unsalted
  caution: whole nuts

- name: hazelnuts
  id: hazelnuts
  plural: hazelnuts
  spellings: [filberts, hazel nuts]
  sorts: [cobnuts]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [hazelnuts]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 135 g
  each: 1.4 g
  sold: weight
  caution: whole nuts

- name: macadamia nuts
  id: macadamia-nuts
  plural: macadamia nuts
  spellings: [macadamias]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [macadamia nuts]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 134 g
  each: 2.5 g
  sold: weight
  caution: whole nuts

- name: pine nuts
  id: pine-nuts
  spellings: [pinenuts, pignoli nuts, pine kernels, pignoli, piñons, piñon nuts]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [pine nuts]
  fodmap: 14 g
  fodmapTypes: [oligosaccharides]
  cup: 135 g
  sold: weight
  caution: whole nuts

- name: almond butter
  id: almond-butter
  otherNames: [nut butter]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 250 g
  staple: true
  buy: Only almonds and salt
  buyVital: true

- name: cashew butter
  id: cashew-butter
  otherNames: [nut butter]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [cashews]
  fodmap: high
  cup: 256 g
  staple: true
  buy: Only cashews and salt
  buyVital: true

- name: sunflower seed butter
  id: sunflower-seed-butter
  spellings: [sunflower butter]
  otherNames: [seed butter, sunbutter]
  short: [seed butter]
  aisle: Nuts & Seeds
  classes: none
  families: [sunflower seeds]
  fodmap: 6 g
  fodmapTypes: [oligosaccharides]
  cup: 256 g
  staple: true
  buy: Unsweetened; for a nut allergy, labeled nut-free
  buyVital: true

- name: tahini
  id: tahini
  spellings: [tahini paste, sesame tahini, tahina]
  sorts: [sesame paste, sesame seed paste]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 30 g
  fodmapTypes: [oligosaccharides]
  cup: 240 g
  staple: true
  buy: Only sesame seeds

- name: sesame seeds
  id: sesame-seeds
  spellings: [white sesame seeds]
  sorts: [brown sesame seeds]
  short: [sesame, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  fodmapTypes: [oligosaccharides]
  cup: 144 g
  staple: true

- name: toasted sesame seeds
  id: toasted-sesame-seeds
  short: [sesame, sesame seeds, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  fodmapTypes: [oligosaccharides]
  cup: 144 g
  staple: true

- name: black sesame seeds
  id: black-sesame-seeds
  short: [sesame, sesame seeds, seeds]
  aisle: Nuts & Seeds
  classes: [sesame]
  families: [sesame]
  fodmap: 11 g
  fodmapTypes: [oligosaccharides]
  cup: 144 g
  staple: true

- name: sunflower seeds
  id: sunflower-seeds
  sorts: [salted sunflower seeds]
  otherNames: [sunflower kernels]
  short: [seeds]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: none
  families: [sunflower seeds]
  fodmap: 6 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  staple: true
  buy: Hulled; for a nut allergy, labeled nut-free
  buyVital: true

- name: pumpkin seeds
  id: pumpkin-seeds
  spellings: [pepitas, pumpkinseeds, green pumpkin seeds]
  sorts: [salted pumpkin seeds]
  short: [seeds]
  aisle: Nuts & Seeds
  forms: [unsalted]
  classes: none
  families: [pumpkin, squash, pumpkin seeds]
  fodmap: 23 g
  fodmapTypes: [oligosaccharides]
  cup: 129 g
  staple: true
  buy: Hulled; for a nut allergy, labeled nut-free
  buyVital: true

- name: chia seeds
  id: chia-seeds
  spellings: [chia, black chia seeds]
  short: [seeds]
  aisle: Nuts & Seeds
  classes: none
  families: [chia seeds]
  fodmap: 24 g
  fodmapTypes: [oligosaccharides]
  cup: 165 g
  staple: true

- name: ground flaxseed
  id: ground-flaxseed
  spellings: [flaxseed meal, ground flax, ground flax seeds, flax meal, ground linseed, flax seed meal, flaxmeal]
  otherNames: [linseed, linseed meal]
  short: [flax, flaxseed]
  aisle: Nuts & Seeds
  classes: none
  families: [flax]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 112 g
  staple: true

- name: flaxseeds
  id: flaxseeds
  spellings: [whole flaxseeds, flax seeds, linseeds]
  sorts: [golden linseeds, brown flaxseeds]
  short: [flax, seeds]
  aisle: Nuts & Seeds
  classes: none
  families: [flax]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 168 g
  staple: true

- name: hemp hearts
  id: hemp-hearts
  spellings: [hemp seeds, hempseeds]
  otherNames: [hulled hemp seeds]
  short: [hemp, seeds]
  aisle: Nuts & Seeds
  classes: none
  families: [hemp]
  fodmap: 20 g
  fodmapTypes: [oligosaccharides]
  cup: 160 g
  staple: true

- name: poppy seeds
  id: poppy-seeds
  spellings: [poppyseeds]
  sorts: [white poppy seeds, black poppy seeds]
  short: [seeds]
  aisle: Nuts & Seeds
  classes: none
  families: [poppy seeds]
  fodmap: 24 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  staple: true

- name: blanched almonds
  id: blanched-almonds
  plural: blanched almonds
  spellings: [peeled almonds]
  short: [almonds, nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds]
  fodmap: 12 g
  fodmapTypes: [oligosaccharides]
  cup: 145 g
  each: 1.2 g
  sold: weight
  caution: whole nuts

- name: Brazil nuts
  id: brazil-nuts
  plural: Brazil nuts
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [brazil nuts]
  fodmap: 30 g
  fodmapTypes: [oligosaccharides]
  cup: 133 g
  each: 5 g
  sold: weight
  caution: whole nuts

- name: cooked chestnuts
  id: cooked-chestnuts
  plural: cooked chestnuts
  spellings: [chestnuts, pre-cooked chestnuts]
  short: [nuts]
  aisle: Nuts & Seeds
  forms: [precooked, canned]
  classes: [nut]
  families: [chestnuts]
  fodmap: 80 g
  fodmapTypes: [oligosaccharides]
  cup: 143 g
  each: 8 g
  sold: weight
  buy: Peeled and unsweetened
  caution: whole nuts

- name: fresh chestnuts
  id: fresh-chestnuts
  plural: fresh chestnuts
  spellings: [raw chestnuts]
  short: [nuts]
  aisle: Produce
  classes: [nut]
  families: [chestnuts]
  fodmap: 80 g
  fodmapTypes: [oligosaccharides]
  cup: 143 g
  each: 12 g
  edible: 74%
  sold: weight
  caution: whole nuts

- name: mixed tree nuts
  id: mixed-tree-nuts
  otherNames: [mixed nuts]
  short: [nuts]
  aisle: Nuts & Seeds
  classes: [nut]
  families: [almonds, brazil nuts, cashews, hazelnuts, macadamia nuts, pecans, pistachios, walnuts]
  fodmap: high
  cup: 135 g
  sold: weight
  buy: Tree nuts only, with no peanuts
  buyVital: true
  caution: whole nuts
