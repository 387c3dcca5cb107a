- name: parsley
  id: parsley
  spellings: [fresh parsley, flat-leaf parsley, Italian parsley, flatleaf parsley, Italian flat-leaf parsley, flat-leaf Italian parsley, flat-leaved parsley, flat parsley, flat-leafed parsley, flat Italian parsley]
  sorts: [curly parsley, curly-leaved parsley]
  otherNames: [continental parsley]
  short: [herbs]
  aisle: Produce
  classes: none
  families: [parsley]
  fodmap: low
  cup: 60 g
  each: 1 g
  edible: 95%
  sold: bunch of 60 g
  perishable: true

- name: cilantro
  id: cilantro
  spellings: [fresh cilantro, fresh coriander, Chinese parsley, green coriander]
  otherNames: [coriander, coriander leaves]
  short: [herbs]
  aisle: Produce
  classes: none
  families: [cilantro, coriander]
  fodmap: low
  cup: 40 g
  each: 2.6 g
  edible: 85%
  sold: bunch of 70 g
  perishable: true

- name: fresh basil
  id: fresh-basil
  sorts: [opal basil, lemon basil]
  otherNames: [sweet basil]
  short: [basil, herbs]
  aisle: Produce
  classes: none
  families: [basil]
  fodmap: low
  cup: 24 g
  each: 4 g
  edible: 64%
  sold: bunch of 2 oz
  soldMetric: pack of 30 g
  perishable: true

- name: Thai basil
  id: thai-basil
  spellings: [horapa basil, horapaa basil]
  short: [basil, herbs]
  aisle: Produce
  classes: none
  families: [basil]
  fodmap: low
  cup: 24 g
  each: 4 g
  edible: 64%
  sold: bunch of 2 oz
  soldMetric: pack of 30 g
  perishable: true

- name: fresh mint
  id: fresh-mint
  sorts: [fresh peppermint, fresh spearmint]
  otherNames: [spearmint, garden mint]
  short: [mint, herbs]
  aisle: Produce
  classes: none
  families: [mint]
  fodmap: low
  cup: 30 g
  each: 2 g
  edible: 50%
  sold: bunch of 60 g
  perishable: true

- name: fresh dill
  id: fresh-dill
  spellings: [fresh dill weed]
  otherNames: [dill weed]
  short: [dill, herbs]
  aisle: Produce
  classes: none
  families: [dill]
  fodmap: low
  cup: 40 g
  each: 1 g
  edible: 59%
  sold: bunch of 30 g
  perishable: true

- name: chives
  id: chives
  spellings: [fresh chives]
  short: [herbs]
  aisle: Produce
  classes: none
  families: [chives, onion]
  fodmap: low
  cup: 48 g
  each: 0.3 g
  sold: bunch of 0.75 oz
  soldMetric: bunch of 20 g
  perishable: true

- name: fresh thyme
  id: fresh-thyme
  short: [thyme, herbs]
  aisle: Produce
  classes: none
  families: [thyme]
  fodmap: low
  cup: 38 g
  each: 0.8 g
  edible: 68%
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: fresh rosemary
  id: fresh-rosemary
  short: [rosemary, herbs]
  aisle: Produce
  classes: none
  families: [rosemary]
  fodmap: low
  cup: 27 g
  each: 2.5 g
  edible: 65%
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: fresh sage
  id: fresh-sage
  short: [sage, sage leaves, herbs]
  aisle: Produce
  classes: none
  families: [sage]
  fodmap: low
  cup: 32 g
  each: 2.5 g
  edible: 65%
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: fresh sage leaf
  id: fresh-sage-leaf
  plural: fresh sage leaves
  short: [sage, sage leaves, herbs]
  aisle: Produce
  classes: none
  families: [sage]
  fodmap: low
  cup: 32 g
  each: 0.3 g
  partOf: fresh-sage
  yield: 6
  perishable: true

- name: fresh oregano
  id: fresh-oregano
  short: [oregano, herbs]
  aisle: Produce
  classes: none
  families: [oregano]
  fodmap: low
  cup: 40 g
  each: 1.5 g
  edible: 65%
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: fresh tarragon
  id: fresh-tarragon
  short: [tarragon, herbs]
  aisle: Produce
  classes: none
  families: [tarragon]
  fodmap: low
  cup: 40 g
  each: 1.5 g
  edible: 65%
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: makrut lime leaf
  id: makrut-lime-leaf
  plural: makrut lime leaves
  spellings: [lime leaf, kaffir lime leaf, Thai lime leaf]
  aisle: Produce
  forms: [dried]
  classes: none
  families: [citrus, lime]
  fodmap: low
  cup: 24 g
  each: 0.5 g
  sold: pack of 0.5 oz
  soldMetric: pack of 10 g
  perishable: true

- name: bay leaf
  id: bay-leaf
  plural: bay leaves
  spellings: [dried bay leaf]
  otherNames: [laurel leaf]
  short: [bay]
  aisle: Spices
  forms: [fresh]
  classes: none
  families: [bay]
  fodmap: low
  cup: 29 g
  each: 0.2 g

- name: dried thyme
  id: dried-thyme
  sorts: [ground thyme]
  short: [thyme, herbs]
  aisle: Spices
  forms: [cut, whole]
  classes: none
  families: [thyme]
  fodmap: low
  cup: 43 g

- name: dried oregano
  id: dried-oregano
  sorts: [ground oregano]
  short: [oregano, herbs]
  aisle: Spices
  forms: [cut, whole]
  classes: none
  families: [oregano]
  fodmap: low
  cup: 48 g

- name: dried rosemary
  id: dried-rosemary
  short: [rosemary, herbs]
  aisle: Spices
  classes: none
  families: [rosemary]
  fodmap: low
  cup: 53 g

- name: dried sage
  id: dried-sage
  spellings: [rubbed sage, rubbed dried sage]
  sorts: [ground sage]
  short: [sage, herbs]
  aisle: Spices
  forms: [cut, whole]
  classes: none
  families: [sage]
  fodmap: low
  cup: 32 g

- name: dried dill
  id: dried-dill
  spellings: [dried dill weed, dried dillweed]
  otherNames: [dill weed]
  short: [dill, herbs]
  aisle: Spices
  classes: none
  families: [dill]
  fodmap: low
  cup: 50 g

- name: dried basil
  id: dried-basil
  short: [basil, herbs]
  aisle: Spices
  classes: none
  families: [basil]
  fodmap: low
  cup: 34 g

- name: dried mint
  id: dried-mint
  short: [mint, herbs]
  aisle: Spices
  classes: none
  families: [mint]
  fodmap: low
  cup: 26 g

- name: dried marjoram
  id: dried-marjoram
  short: [marjoram, herbs]
  aisle: Spices
  classes: none
  families: [oregano]
  fodmap: low
  cup: 27 g

- name: fresh basil leaf
  id: fresh-basil-leaf
  plural: fresh basil leaves
  short: [basil, leaf, herbs]
  aisle: Produce
  classes: none
  families: [basil]
  fodmap: low
  cup: 24 g
  each: 0.5 g
  partOf: fresh-basil
  yield: 5
  perishable: true

- name: fresh mint leaf
  id: fresh-mint-leaf
  plural: fresh mint leaves
  short: [mint, leaf, herbs]
  aisle: Produce
  classes: none
  families: [mint]
  fodmap: low
  cup: 25 g
  each: 0.2 g
  partOf: fresh-mint
  yield: 6
  perishable: true

- name: chervil
  id: chervil
  spellings: [fresh chervil]
  short: [herbs]
  aisle: Produce
  classes: none
  families: [chervil]
  fodmap: low
  cup: 30 g
  each: 1 g
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: fresh marjoram
  id: fresh-marjoram
  short: [marjoram, herbs]
  aisle: Produce
  classes: none
  families: [marjoram]
  fodmap: low
  cup: 30 g
  each: 1 g
  sold: bunch of 0.75 oz
  soldMetric: pack of 20 g
  perishable: true

- name: curry leaf
  id: curry-leaf
  plural: curry leaves
  short: [leaf]
  aisle: Produce
  forms: [dried]
  classes: none
  families: [curry leaf]
  fodmap: low
  cup: 20 g
  each: 0.2 g
  sold: pack of 0.5 oz
  soldMetric: pack of 10 g
  perishable: true

- name: dried parsley
  id: dried-parsley
  spellings: [parsley flakes, dried parsley flakes]
  short: [parsley, herbs]
  aisle: Spices
  classes: none
  families: [parsley]
  fodmap: low
  cup: 26 g

- name: dried cilantro
  id: dried-cilantro
  short: [cilantro]
  aisle: Spices
  classes: none
  families: [cilantro, coriander]
  fodmap: low
  cup: 26 g

- name: dried tarragon
  id: dried-tarragon
  short: [tarragon, herbs]
  aisle: Spices
  classes: none
  families: [tarragon]
  fodmap: low
  cup: 29 g

- name: dried chives
  id: dried-chives
  short: [chives, herbs]
  aisle: Spices
  classes: none
  families: [chives, onion]
  fodmap: low
  cup: 10 g

- name: Italian seasoning
  id: italian-seasoning
  spellings: [Italian herbs, Italian herb seasoning, Italian mixed herbs, dried Italian mixed herbs]
  short: [seasoning, herbs]
  aisle: Spices
  classes: none
  hides: [basil, garlic, marjoram, oregano, rosemary, sage, thyme]
  fodmap: high
  cup: 45 g
  buy: Only herbs and garlic, with no sugar, starch or red pepper
  buyVital: true

- name: dried mixed herbs
  id: dried-mixed-herbs
  spellings: [mixed dried herbs]
  short: [seasoning, herbs]
  aisle: Spices
  classes: none
  hides: [basil, garlic, marjoram, oregano, rosemary, sage, thyme]
  fodmap: high
  cup: 45 g
  buy: Only herbs and garlic, with no sugar, starch or red pepper
  buyVital: true

- name: herbes de Provence
  id: herbes-de-provence
  spellings: [herbs de Provence]
  short: [herbs]
  aisle: Spices
  classes: none
  hides: [basil, fennel, marjoram, oregano, rosemary, thyme]
  fodmap: low
  cup: 45 g
  buy: Only herbs
  buyVital: true

- name: lemon thyme
  id: lemon-thyme
  short: [thyme, herbs]
  aisle: Produce
  classes: none
  families: [thyme]
  fodmap: low
  cup: 38 g
  each: 1 g
  sold: pack of 20 g
  perishable: true

- name: shiso leaf
  id: shiso-leaf
  plural: shiso leaves
  spellings: [perilla leaf]
  short: [shiso, leaf, herbs]
  aisle: Produce
  classes: none
  families: [shiso]
  fodmap: low
  cup: 25 g
  each: 1 g
  sold: pack of 10 g
  perishable: true

- name: dried lavender
  id: dried-lavender
  spellings: [culinary lavender, dried lavender flowers, dried lavender buds]
  short: [lavender]
  aisle: Spices
  classes: none
  families: [lavender]
  fodmap: low
  cup: 30 g
  buy: Sold for cooking

- name: dried savory
  id: dried-savory
  spellings: [summer savory]
  short: [herbs]
  aisle: Spices
  classes: none
  families: [summer savory]
  fodmap: low
  cup: 45 g

- name: lemon balm
  id: lemon-balm
  short: [herbs]
  aisle: Produce
  classes: none
  families: [lemon balm]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: lemon verbena
  id: lemon-verbena
  short: [herbs]
  aisle: Produce
  classes: none
  families: [lemon verbena]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: lovage
  id: lovage
  short: [herbs]
  aisle: Produce
  classes: [celery]
  families: [lovage]
  fodmap: high
  cup: 30 g
  each: 3 g
  sold: bunch of 25 g
  perishable: true

- name: fresh savory
  id: fresh-savory
  spellings: [fresh summer savory]
  short: [herbs]
  aisle: Produce
  classes: none
  families: [savory]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: holy basil
  id: holy-basil
  short: [basil, herbs]
  aisle: Produce
  classes: none
  families: [basil]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: Vietnamese mint
  id: vietnamese-mint
  spellings: [Vietnamese coriander]
  short: [mint, herbs]
  aisle: Produce
  classes: none
  families: [Vietnamese mint]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: garlic chives
  id: garlic-chives
  spellings: [Chinese chives, Chinese garlic chives]
  short: [chives, herbs]
  aisle: Produce
  classes: none
  families: [chives, garlic]
  fodmap: high
  cup: 30 g
  each: 1 g
  sold: bunch of 25 g
  perishable: true

- name: epazote
  id: epazote
  short: [herbs]
  aisle: Produce
  classes: none
  families: [epazote]
  fodmap: high
  cup: 30 g
  each: 3 g
  sold: bunch of 25 g
  perishable: true

- name: culantro
  id: culantro
  spellings: [sawtooth coriander]
  aisle: Produce
  classes: none
  families: [coriander]
  fodmap: high
  cup: 20 g
  each: 1 g
  sold: bunch of 30 g
  perishable: true

- name: borage
  id: borage
  aisle: Produce
  classes: none
  families: [borage]
  fodmap: high
  cup: 89 g
  each: 2 g
  sold: bunch of 30 g
  perishable: true
