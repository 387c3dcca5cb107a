- { name: butter, aisle: Eggs & Dairy, classes: [dairy], fodmap: low, cup: 227 g, weighed: true }
- { name: ghee, aisle: Eggs & Dairy, classes: [dairy], fodmap: low, cup: 205 g }
- { name: egg, plural: eggs, aisle: Eggs & Dairy, classes: [egg], fodmap: low, whole: true }
- name: olive oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  fodmap: low
  cup: 216 g
  liquid: true
- { name: lard, short: [fat], aisle: Oils & Vinegars, classes: none, fodmap: low, cup: 205 g }
- name: coconut oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g
- name: coconut milk
  aisle: Canned & Jarred
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 240 g
  liquid: true
  perishable: true
  buy: No guar gum
- name: almond flour
  aisle: Baking
  classes: [nut]
  fodmap: 24 g
  fodmapTypes: [oligosaccharides]
  cup: 96 g
  weighed: true
- { name: almond butter, aisle: Nuts & Seeds, classes: [nut], fodmap: low, cup: 250 g }
- { name: walnuts, aisle: Nuts & Seeds, classes: [nut], fodmap: low, cup: 117 g }
- { name: chia seeds, short: [seeds], aisle: Nuts & Seeds, classes: none, fodmap: low, cup: 170 g }
- name: honey
  aisle: Baking
  classes: [sweetener]
  fodmap: high
  cup: 339 g
- { name: carrot, plural: carrots, aisle: Produce, classes: none, fodmap: low }
- name: yellow onion
  plural: yellow onions
  spellings: [onion]
  aisle: Produce
  classes: none
  fodmap: high
- { name: garlic, aisle: Produce, classes: none, fodmap: high }
- name: zucchini
  plural: zucchini
  short: [noodles]
  aisle: Produce
  classes: none
  fodmap: 65 g
  each: 200 g
- name: butternut squash
  plural: butternut squash
  short: [squash]
  aisle: Produce
  classes: none
  fodmap: 45 g
  fodmapTypes: [oligosaccharides, polyols]
- name: bell pepper
  plural: bell peppers
  short: [pepper]
  aisle: Produce
  classes: [nightshade]
  fodmap: low
- { name: lemon, plural: lemons, short: [juice], aisle: Produce, classes: none, fodmap: low }
- { name: lemon juice, aisle: Produce, classes: none, fodmap: low, cup: 244 g, liquid: true }
- { name: orange, plural: oranges, aisle: Produce, classes: none, fodmap: low }
- name: fresh mint
  short: [mint]
  aisle: Produce
  classes: none
  fodmap: low
  cup: 45 g
  perishable: true
- { name: dried mint, short: [mint], aisle: Spices, classes: none, fodmap: low }
- { name: sea salt, spellings: [salt], aisle: Spices, classes: none, fodmap: low, cup: 292 g }
- { name: black pepper, short: [pepper], aisle: Spices, classes: none, fodmap: low }
- { name: whole clove, plural: whole cloves, aisle: Spices, classes: none, fodmap: low }
- { name: water, aisle: Other, classes: none, fodmap: low, liquid: true, neverBought: true }
- name: beef broth
  short: [broth]
  aisle: Canned & Jarred
  classes: none
  fodmap: high
  liquid: true
