- name: lemon
  id: lemon
  plural: lemons
  short: [lemon juice, lemon zest, juice, zest, lemon wedge]
  aisle: Produce
  classes: none
  families: [citrus, lemon]
  fodmap: low
  cup: 212 g
  each: 120 g
  edible: 53%
  sold: piece

- name: lemon juice
  id: lemon-juice
  spellings: [fresh lemon juice]
  short: [lemon, juice]
  aisle: Produce
  classes: none
  families: [citrus, lemon]
  fodmap: low
  cup: 244 g
  liquid: true
  partOf: lemon
  yield: 3 tbsp

- name: lemon zest
  id: lemon-zest
  spellings: [lemon rind, lemon peel, pared lemon zest]
  short: [lemon, zest]
  aisle: Produce
  classes: none
  families: [citrus, lemon]
  fodmap: low
  cup: 96 g
  partOf: lemon
  yield: 1 tbsp
  each: 1 g

- name: lime
  id: lime
  plural: limes
  short: [lime juice, lime zest, juice, zest, lime wedge]
  aisle: Produce
  classes: none
  families: [citrus, lime]
  fodmap: low
  cup: 200 g
  each: 80 g
  otherSizes: [Key]
  edible: 84%
  sold: piece

- name: lime juice
  id: lime-juice
  spellings: [fresh lime juice]
  short: [lime, juice]
  aisle: Produce
  classes: none
  families: [citrus, lime]
  fodmap: low
  cup: 242 g
  liquid: true
  partOf: lime
  yield: 2 tbsp

- name: lime zest
  id: lime-zest
  spellings: [lime rind, lime peel, pared lime zest]
  short: [lime, zest]
  aisle: Produce
  classes: none
  families: [citrus, lime]
  fodmap: low
  cup: 96 g
  partOf: lime
  yield: 2 tsp
  each: 1 g

- name: orange
  id: orange
  plural: oranges
  spellings: [navel orange, juice orange]
  short: [orange juice, orange zest, juice, zest]
  aisle: Produce
  classes: none
  families: [citrus, orange]
  fodmap: 130 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 180 g
  edible: 73%
  sold: piece

- name: bitter orange
  id: bitter-orange
  plural: bitter oranges
  spellings: [Seville orange, sour orange]
  short: [orange juice, orange zest, juice, zest]
  aisle: Produce
  classes: none
  families: [citrus, orange]
  fodmap: 130 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 180 g
  edible: 73%
  sold: piece

- name: orange juice
  id: orange-juice
  spellings: [fresh orange juice]
  sorts: [blood orange juice]
  short: [orange, juice]
  aisle: Produce
  classes: none
  families: [citrus, orange]
  fodmap: 72 g
  fodmapTypes: [fructose]
  cup: 248 g
  liquid: true
  partOf: orange
  yield: 5 tbsp

- name: bitter orange juice
  id: bitter-orange-juice
  spellings: [Seville orange juice, sour orange juice]
  short: [orange, juice]
  aisle: Produce
  classes: none
  families: [citrus, orange]
  fodmap: 72 g
  fodmapTypes: [fructose]
  cup: 248 g
  liquid: true
  partOf: bitter-orange
  yield: 5 tbsp

- name: orange zest
  id: orange-zest
  spellings: [orange rind, fresh orange peel, pared orange zest]
  sorts: [blood orange zest]
  otherNames: [orange peel]
  short: [orange, zest]
  aisle: Produce
  classes: none
  families: [citrus, orange]
  fodmap: low
  cup: 96 g
  partOf: orange
  yield: 1 tbsp
  each: 2 g

- name: grapefruit
  id: grapefruit
  plural: grapefruits
  sorts: [pink grapefruit, ruby grapefruit]
  short: [juice]
  aisle: Produce
  classes: none
  families: [citrus, grapefruit]
  fodmap: 80 g
  fodmapTypes: [oligosaccharides]
  cup: 230 g
  each: 500 g
  edible: 50%
  sold: piece

- name: apple
  id: apple
  plural: apples
  short: [fruit]
  aisle: Produce
  classes: none
  families: [apple]
  fodmap: high
  cup: 125 g
  each: 200 g
  edible: 90%
  sold: weight

- name: Granny Smith apple
  id: granny-smith-apple
  plural: Granny Smith apples
  spellings: [green apple]
  otherNames: [cooking apple]
  short: [apple, fruit]
  aisle: Produce
  classes: none
  families: [apple]
  fodmap: high
  cup: 125 g
  each: 190 g
  edible: 89%
  sold: weight

- name: pear
  id: pear
  plural: pears
  short: [fruit]
  aisle: Produce
  classes: none
  families: [pear]
  fodmap: high
  cup: 140 g
  each: 200 g
  otherSizes: [Seckel]
  edible: 90%
  sold: weight

- name: Bosc pear
  id: bosc-pear
  plural: Bosc pears
  otherNames: [Beurre Bosc pear]
  short: [pear, fruit]
  aisle: Produce
  classes: none
  families: [pear]
  fodmap: high
  cup: 140 g
  each: 200 g
  edible: 90%
  sold: weight

- name: peach
  id: peach
  plural: peaches
  short: [fruit]
  aisle: Produce
  classes: none
  families: [peach, stone fruit]
  fodmap: high
  cup: 154 g
  each: 155 g
  edible: 96%
  sold: weight

- name: plum
  id: plum
  plural: plums
  sorts: [prune plums]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [plum, stone fruit]
  fodmap: high
  cup: 165 g
  each: 70 g
  otherSizes: [prune, Italian]
  edible: 94%
  sold: weight

- name: cherries
  id: cherries
  plural: cherries
  spellings: [sweet cherries]
  sorts: [black cherries, dark cherries]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [cherries, stone fruit]
  fodmap: high
  cup: 154 g
  each: 9 g
  edible: 92%
  sold: weight

- name: banana
  id: banana
  plural: bananas
  short: [fruit]
  aisle: Produce
  classes: none
  families: [banana]
  fodmap: 35 g
  fodmapTypes: [oligosaccharides]
  cup: 225 g
  each: 185 g
  edible: 64%
  sold: piece

- name: green plantain
  id: green-plantain
  plural: green plantains
  spellings: [plantain, cooking banana]
  short: [plantain]
  aisle: Produce
  classes: none
  families: [banana, plantain]
  fodmap: 150 g
  fodmapTypes: [oligosaccharides]
  cup: 148 g
  each: 275 g
  edible: 65%
  sold: piece

- name: yellow plantain
  id: yellow-plantain
  plural: yellow plantains
  spellings: [ripe plantain]
  otherNames: [cooking banana]
  short: [plantain]
  aisle: Produce
  classes: none
  families: [banana, plantain]
  fodmap: 35 g
  fodmapTypes: [oligosaccharides]
  cup: 148 g
  each: 275 g
  edible: 65%
  sold: piece

- name: avocado
  id: avocado
  plural: avocados
  spellings: [Haas avocado]
  otherNames: [avo]
  aisle: Produce
  classes: none
  families: [avocado]
  fodmap: 30 g
  fodmapTypes: [polyols]
  cup: 150 g
  each: 205 g
  edible: 67%
  sold: piece

- name: mango
  id: mango
  plural: mangoes
  short: [fruit]
  aisle: Produce
  classes: none
  families: [mango]
  fodmap: high
  cup: 165 g
  each: 470 g
  edible: 71%
  sold: piece

- name: pineapple
  id: pineapple
  plural: pineapple
  short: [fruit]
  aisle: Produce
  classes: none
  families: [pineapple]
  fodmap: 140 g
  fodmapTypes: [oligosaccharides]
  cup: 165 g
  each: 1775 g
  edible: 51%
  sold: piece

- name: kiwi
  id: kiwi
  plural: kiwis
  spellings: [kiwifruit, kiwi fruit]
  otherNames: [Chinese gooseberry]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [kiwi]
  fodmap: 150 g
  fodmapTypes: [oligosaccharides]
  cup: 180 g
  each: 90 g
  edible: 76%
  sold: piece

- name: watermelon
  id: watermelon
  plural: watermelon
  spellings: [seedless watermelon]
  otherNames: [melon]
  short: [melon, fruit]
  aisle: Produce
  classes: none
  families: [melon]
  fodmap: high
  cup: 152 g
  each: 4500 g
  edible: 52%
  sold: weight
  perishable: true

- name: cantaloupe
  id: cantaloupe
  plural: cantaloupe
  spellings: [canteloupe]
  sorts: [Charentais melon]
  otherNames: [rockmelon, melon]
  short: [melon, fruit]
  aisle: Produce
  classes: none
  families: [melon]
  fodmap: 120 g
  fodmapTypes: [oligosaccharides]
  cup: 160 g
  each: 1600 g
  otherSizes: [Charentais]
  edible: 51%
  sold: piece
  perishable: true

- name: strawberries
  id: strawberries
  plural: strawberries
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, strawberries]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 166 g
  each: 13 g
  edible: 94%
  sold: pack of 1 lb
  soldMetric: pack of 400 g
  perishable: true

- name: blueberries
  id: blueberries
  plural: blueberries
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, blueberries]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 148 g
  each: 1.4 g
  sold: pack of 6 oz
  soldMetric: pack of 150 g
  perishable: true

- name: raspberries
  id: raspberries
  plural: raspberries
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, raspberries]
  fodmap: 58 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 123 g
  each: 4 g
  sold: pack of 6 oz
  soldMetric: pack of 150 g

- name: blackberries
  id: blackberries
  plural: blackberries
  otherNames: [brambles]
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, blackberries]
  fodmap: high
  cup: 144 g
  each: 6 g
  sold: pack of 6 oz
  soldMetric: pack of 150 g

- name: boysenberries
  id: boysenberries
  plural: boysenberries
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, blackberries]
  fodmap: high
  cup: 144 g
  each: 6 g
  sold: pack of 6 oz
  soldMetric: pack of 150 g

- name: cranberries
  id: cranberries
  plural: cranberries
  spellings: [fresh cranberries]
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [berries, cranberries]
  fodmap: 50 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  each: 1.5 g
  sold: bag of 12 oz
  soldMetric: bag of 300 g

- name: pomegranate seeds
  id: pomegranate-seeds
  spellings: [pomegranate arils]
  short: [pomegranate, seeds, arils]
  aisle: Produce
  classes: none
  families: [pomegranate]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides]
  cup: 174 g
  sold: tub of 4 oz
  soldMetric: tub of 100 g
  perishable: true

- name: rhubarb
  id: rhubarb
  short: [fruit]
  aisle: Produce
  classes: none
  families: [rhubarb]
  fodmap: 150 g
  fodmapTypes: [oligosaccharides]
  cup: 122 g
  each: 68 g
  edible: 75%
  sold: weight

- name: frozen rhubarb
  id: frozen-rhubarb
  short: [fruit]
  aisle: Frozen
  classes: none
  families: [rhubarb]
  fodmap: 150 g
  fodmapTypes: [oligosaccharides]
  cup: 122 g

- name: Medjool date
  id: medjool-date
  plural: Medjool dates
  spellings: [date]
  short: [date]
  aisle: Produce
  forms: [dried]
  classes: none
  families: [date, dried fruit]
  fodmap: high
  cup: 147 g
  each: 26 g
  edible: 92%
  sold: weight

- name: Deglet Noor date
  id: deglet-noor-date
  plural: Deglet Noor dates
  short: [date]
  aisle: Produce
  forms: [dried]
  classes: none
  families: [date, dried fruit]
  fodmap: high
  cup: 147 g
  each: 8 g
  edible: 92%
  sold: weight

- name: raisins
  id: raisins
  plural: raisins
  spellings: [dark raisins, black raisins, brown raisins]
  sorts: [muscatel raisins, Muscat raisins]
  otherNames: [dried grapes]
  short: [fruit]
  aisle: Baking
  forms: [dried]
  classes: none
  families: [grape, raisins, dried fruit]
  fodmap: high
  cup: 145 g
  each: 0.5 g
  sold: weight
  buy: Only fruit, with no added sugar

- name: golden raisins
  id: golden-raisins
  spellings: [sultanas, white raisins, yellow raisins, golden sultanas]
  short: [raisins, fruit]
  aisle: Baking
  forms: [dried]
  classes: none
  families: [grape, raisins, dried fruit]
  fodmap: high
  cup: 145 g
  sold: weight
  buy: Only fruit, with no added sugar

- name: dried apricot
  id: dried-apricot
  plural: dried apricots
  spellings: [ready-to-eat apricot]
  short: [apricot, fruit]
  aisle: Baking
  classes: none
  families: [apricot, stone fruit, dried fruit]
  fodmap: high
  cup: 130 g
  each: 8 g
  sold: weight
  buy: Only fruit, not dusted with flour
  buyVital: true

- name: prune
  id: prune
  plural: prunes
  spellings: [dried plum]
  short: [fruit]
  aisle: Baking
  forms: [dried]
  classes: none
  families: [plum, stone fruit, dried fruit]
  fodmap: high
  cup: 174 g
  each: 10 g
  sold: weight
  buy: Only fruit, with no added sugar

- name: dried fig
  id: dried-fig
  plural: dried figs
  sorts: [dried Mission figs, dried black Mission figs]
  short: [fig, fruit]
  aisle: Baking
  classes: none
  families: [fig, dried fruit]
  fodmap: high
  cup: 149 g
  each: 10 g
  otherSizes: [large]
  sold: weight
  buy: Only fruit, not dusted with flour
  buyVital: true

- name: dried cranberries
  id: dried-cranberries
  short: [cranberries, fruit]
  aisle: Baking
  classes: none
  families: [berries, cranberries, dried fruit]
  hides: [apple]
  fodmap: high
  cup: 120 g
  sold: weight
  buy: Unsweetened, or sweetened only with apple juice
  buyVital: true

- name: frozen strawberries
  id: frozen-strawberries
  plural: frozen strawberries
  short: [strawberries, berries, fruit]
  aisle: Frozen
  classes: none
  families: [berries, strawberries]
  fodmap: 65 g
  fodmapTypes: [fructose]
  cup: 149 g
  each: 11 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: frozen blueberries
  id: frozen-blueberries
  short: [blueberries, berries, fruit]
  aisle: Frozen
  classes: none
  families: [berries, blueberries]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 155 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: frozen raspberries
  id: frozen-raspberries
  short: [raspberries, berries, fruit]
  aisle: Frozen
  classes: none
  families: [berries, raspberries]
  fodmap: 58 g
  fodmapTypes: [oligosaccharides, fructose]
  cup: 140 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: frozen mango
  id: frozen-mango
  spellings: [frozen mango chunks]
  short: [mango, fruit]
  aisle: Frozen
  classes: none
  families: [mango]
  fodmap: high
  cup: 150 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: fresh fig
  id: fresh-fig
  plural: fresh figs
  spellings: [fig]
  sorts: [black figs, Black Mission figs]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [fig]
  fodmap: high
  cup: 150 g
  each: 50 g
  sold: weight
  buy: Soft and ripe, since they ripen no further

- name: apricot
  id: apricot
  plural: apricots
  spellings: [fresh apricot]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [apricot]
  fodmap: high
  cup: 165 g
  each: 55 g
  edible: 93%
  sold: weight

- name: nectarine
  id: nectarine
  plural: nectarines
  short: [fruit]
  aisle: Produce
  classes: none
  families: [nectarine, peach]
  fodmap: high
  cup: 143 g
  each: 155 g
  edible: 91%
  sold: weight

- name: grapes
  id: grapes
  plural: grapes
  sorts: [red grapes, green grapes, black grapes]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [grape]
  fodmap: 10 g
  fodmapTypes: [fructose]
  cup: 151 g
  each: 5 g
  sold: weight

- name: clementine
  id: clementine
  plural: clementines
  sorts: [mandarins, mandarin oranges, satsumas]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [mandarin, orange]
  fodmap: 75 g
  fodmapTypes: [fructose]
  cup: 195 g
  each: 95 g
  edible: 77%
  sold: weight

- name: blood orange
  id: blood-orange
  plural: blood oranges
  short: [orange, juice, zest]
  aisle: Produce
  classes: none
  families: [orange]
  fodmap: 100 g
  fodmapTypes: [fructose]
  cup: 180 g
  each: 180 g
  edible: 73%
  sold: piece

- name: pomegranate
  id: pomegranate
  plural: pomegranates
  aisle: Produce
  classes: none
  families: [pomegranate]
  fodmap: 35 g
  fodmapTypes: [oligosaccharides]
  each: 400 g
  edible: 56%
  sold: piece

- name: passion fruit
  id: passion-fruit
  plural: passion fruit
  spellings: [passionfruit]
  aisle: Produce
  classes: none
  families: [passion fruit]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides]
  cup: 236 g
  each: 35 g
  edible: 52%
  sold: piece

- name: papaya
  id: papaya
  plural: papayas
  otherNames: [pawpaw]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [papaya]
  fodmap: low
  cup: 145 g
  each: 500 g
  edible: 62%
  sold: piece

- name: persimmon
  id: persimmon
  plural: persimmons
  sorts: [Fuyu persimmons]
  otherNames: [sharon fruit, kaki]
  short: [fruit]
  aisle: Produce
  classes: none
  families: [persimmon]
  fodmap: high
  cup: 165 g
  each: 200 g
  edible: 84%
  sold: piece

- name: quince
  id: quince
  plural: quinces
  short: [fruit]
  aisle: Produce
  classes: none
  families: [quince]
  fodmap: high
  cup: 150 g
  each: 250 g
  edible: 61%
  sold: piece

- name: honeydew melon
  id: honeydew-melon
  plural: honeydew melons
  spellings: [honeydew]
  otherNames: [melon]
  short: [melon, fruit]
  aisle: Produce
  classes: none
  families: [melon]
  fodmap: 45 g
  fodmapTypes: [oligosaccharides]
  cup: 170 g
  each: 2200 g
  edible: 46%
  sold: piece
  perishable: true

- name: mixed berries
  id: mixed-berries
  spellings: [fresh berries, summer berries, assorted berries]
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [blackberries, blueberries, raspberries, strawberries]
  fodmap: high
  cup: 145 g
  sold: weight
  perishable: true

- name: grapefruit juice
  id: grapefruit-juice
  short: [juice]
  aisle: Produce
  classes: none
  families: [grapefruit]
  fodmap: 60 g
  fodmapTypes: [oligosaccharides]
  cup: 247 g
  liquid: true
  partOf: grapefruit
  yield: 12 tbsp

- name: grapefruit zest
  id: grapefruit-zest
  spellings: [grapefruit peel]
  short: [zest]
  aisle: Produce
  classes: none
  families: [grapefruit]
  fodmap: low
  cup: 96 g
  partOf: grapefruit
  yield: 2 tbsp
  each: 2 g

- name: dried currants
  id: dried-currants
  spellings: [Zante currants]
  short: [currants, fruit]
  aisle: Baking
  classes: none
  families: [dried fruit, grape, raisins]
  fodmap: high
  cup: 144 g
  sold: weight
  buy: Only fruit, with no added sugar

- name: dried cherries
  id: dried-cherries
  sorts: [dried tart cherries, dried sour cherries]
  short: [cherries, fruit]
  aisle: Baking
  classes: none
  families: [cherries, dried fruit]
  fodmap: high
  cup: 160 g
  sold: weight
  buy: Unsweetened
  buyVital: true

- name: frozen mixed berries
  id: frozen-mixed-berries
  spellings: [frozen berries, frozen summer fruits, frozen forest fruits, frozen summer berries]
  short: [berries, fruit]
  aisle: Frozen
  classes: none
  families: [blackberries, blueberries, raspberries, strawberries]
  fodmap: high
  cup: 140 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: frozen cherries
  id: frozen-cherries
  plural: frozen cherries
  short: [cherries, fruit]
  aisle: Frozen
  classes: none
  families: [cherries]
  fodmap: high
  cup: 155 g
  each: 7 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Pitted and unsweetened

- name: frozen pineapple
  id: frozen-pineapple
  short: [pineapple, fruit]
  aisle: Frozen
  classes: none
  families: [pineapple]
  fodmap: 140 g
  fodmapTypes: [oligosaccharides]
  cup: 165 g
  sold: bag of 12 oz
  soldMetric: bag of 400 g
  buy: Unsweetened

- name: kumquat
  id: kumquat
  plural: kumquats
  short: [fruit]
  aisle: Produce
  classes: none
  families: [kumquat, citrus]
  fodmap: 75 g
  fodmapTypes: [fructose]
  cup: 150 g
  each: 19 g
  sold: weight

- name: green mango
  id: green-mango
  plural: green mangoes
  spellings: [unripe mango]
  short: [mango]
  aisle: Produce
  classes: none
  families: [mango]
  fodmap: high
  cup: 165 g
  each: 300 g
  sold: piece

- name: redcurrants
  id: redcurrants
  spellings: [red currants]
  short: [currants, fruit]
  aisle: Produce
  classes: none
  families: [currants, berries]
  fodmap: high
  cup: 112 g
  sold: weight

- name: blackcurrants
  id: blackcurrants
  spellings: [black currants]
  short: [currants, fruit]
  aisle: Produce
  classes: none
  families: [currants, berries]
  fodmap: high
  cup: 112 g
  sold: weight

- name: gooseberries
  id: gooseberries
  short: [berries, fruit]
  aisle: Produce
  classes: none
  families: [gooseberries, berries]
  fodmap: high
  cup: 150 g
  sold: weight

- name: coconut meat
  id: coconut-meat
  spellings: [coconut flesh, fresh grated coconut, grated fresh coconut, freshly grated coconut, fresh coconut]
  short: [coconut]
  aisle: Produce
  classes: [coconut]
  families: [coconut]
  fodmap: 60 g
  fodmapTypes: [polyols]
  cup: 80 g
  sold: weight

- name: frozen blackberries
  id: frozen-blackberries
  short: [blackberries, berries]
  aisle: Frozen
  classes: none
  families: [blackberries]
  fodmap: high
  cup: 151 g
  sold: weight

- name: frozen cranberries
  id: frozen-cranberries
  short: [cranberries, berries]
  aisle: Frozen
  classes: none
  families: [cranberries]
  fodmap: high
  cup: 100 g
  sold: weight

- name: frozen peaches
  id: frozen-peaches
  short: [peaches]
  aisle: Frozen
  classes: none
  families: [peach]
  fodmap: high
  cup: 154 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: Asian pear
  id: asian-pear
  plural: Asian pears
  spellings: [nashi pear]
  short: [pear]
  aisle: Produce
  classes: none
  families: [pear]
  fodmap: high
  cup: 140 g
  each: 250 g
  edible: 91%
  sold: piece

- name: crab apple
  id: crab-apple
  plural: crab apples
  short: [apple]
  aisle: Produce
  classes: none
  families: [apple]
  fodmap: high
  cup: 110 g
  each: 25 g
  sold: weight

- name: lychee
  id: lychee
  plural: lychees
  aisle: Produce
  classes: none
  families: [lychee]
  fodmap: high
  cup: 190 g
  each: 16 g
  edible: 60%
  sold: weight

- name: guava
  id: guava
  plural: guavas
  aisle: Produce
  classes: none
  families: [guava]
  fodmap: high
  cup: 165 g
  each: 70 g
  sold: piece

- name: sour cherries
  id: sour-cherries
  spellings: [tart cherries]
  sorts: [morello cherries, Montmorency cherries]
  short: [cherries]
  aisle: Produce
  classes: none
  families: [cherries]
  fodmap: high
  cup: 155 g
  edible: 90%
  sold: weight

- name: physalis
  id: physalis
  plural: physalis
  spellings: [cape gooseberries]
  aisle: Produce
  classes: [nightshade]
  families: [physalis]
  fodmap: high
  cup: 140 g
  each: 5 g
  sold: weight

- name: Galia melon
  id: galia-melon
  plural: Galia melons
  short: [melon]
  aisle: Produce
  classes: none
  families: [melon]
  fodmap: high
  cup: 170 g
  each: 1000 g
  edible: 50%
  sold: piece

- name: white currants
  id: white-currants
  spellings: [whitecurrants]
  aisle: Produce
  classes: none
  families: [currants]
  fodmap: high
  cup: 112 g
  sold: weight

- name: dried mango
  id: dried-mango
  short: [mango]
  aisle: Baking
  classes: none
  families: [mango, dried fruit]
  fodmap: high
  cup: 120 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: dried peaches
  id: dried-peaches
  short: [peaches]
  aisle: Baking
  classes: none
  families: [peach, dried fruit]
  fodmap: high
  cup: 160 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: dried apple
  id: dried-apple
  short: [apple]
  aisle: Baking
  classes: none
  families: [apple, dried fruit]
  fodmap: high
  cup: 86 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: dried blueberries
  id: dried-blueberries
  short: [blueberries]
  aisle: Baking
  classes: none
  families: [blueberries, dried fruit]
  fodmap: high
  cup: 160 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: goji berries
  id: goji-berries
  spellings: [dried goji berries]
  short: [berries]
  aisle: Baking
  classes: [nightshade]
  families: [goji, dried fruit]
  fodmap: high
  cup: 90 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: freeze-dried strawberries
  id: freeze-dried-strawberries
  short: [strawberries]
  aisle: Baking
  classes: none
  families: [strawberries, dried fruit]
  fodmap: high
  cup: 20 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: freeze-dried raspberries
  id: freeze-dried-raspberries
  short: [raspberries]
  aisle: Baking
  classes: none
  families: [raspberries, dried fruit]
  fodmap: high
  cup: 25 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: star fruit
  id: star-fruit
  plural: star fruit
  spellings: [carambola]
  aisle: Produce
  classes: none
  families: [star fruit]
  fodmap: high
  cup: 132 g
  each: 90 g
  sold: piece
  caution: Star fruit is not safe for anyone with kidney disease.

- name: mixed dried fruit
  id: mixed-dried-fruit
  spellings: [dried mixed fruit]
  short: [fruit]
  aisle: Baking
  classes: none
  families: [apple, apricot, fig, grape, plum, dried fruit]
  fodmap: high
  cup: 150 g
  sold: weight
  buy: With no added sugar, candied peel or nuts
  buyVital: true

- name: huckleberries
  id: huckleberries
  short: [berries]
  aisle: Produce
  classes: none
  families: [huckleberries, berries]
  fodmap: high
  cup: 148 g
  sold: weight

- name: dried pears
  id: dried-pears
  short: [pear]
  aisle: Baking
  classes: none
  families: [pear, dried fruit]
  fodmap: high
  cup: 180 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: dried barberries
  id: dried-barberries
  spellings: [barberries]
  aisle: Baking
  classes: none
  families: [barberries, dried fruit]
  fodmap: high
  cup: 100 g
  sold: weight
  buy: With no added sugar
  buyVital: true

- name: pomelo
  id: pomelo
  plural: pomelos
  aisle: Produce
  classes: none
  families: [grapefruit]
  fodmap: high
  cup: 190 g
  each: 1000 g
  edible: 56%
  sold: piece

- name: greengage
  id: greengage
  plural: greengages
  aisle: Produce
  classes: none
  families: [plum]
  fodmap: high
  cup: 165 g
  each: 30 g
  sold: weight

- name: damson
  id: damson
  plural: damsons
  aisle: Produce
  classes: none
  families: [plum]
  fodmap: high
  cup: 165 g
  each: 15 g
  sold: weight

- name: dragon fruit
  id: dragon-fruit
  plural: dragon fruit
  aisle: Produce
  classes: none
  families: [dragon fruit]
  fodmap: low
  cup: 180 g
  each: 400 g
  edible: 65%
  sold: piece

- name: frozen banana
  id: frozen-banana
  plural: frozen bananas
  short: [banana]
  aisle: Frozen
  classes: none
  families: [banana]
  fodmap: 35 g
  cup: 150 g
  each: 118 g
  sold: weight
  buy: Only fruit, with no sugar or coating
  buyVital: true

- name: tangerine
  id: tangerine
  plural: tangerines
  aisle: Produce
  classes: none
  families: [mandarin]
  fodmap: 90 g
  cup: 195 g
  each: 110 g
  edible: 74%
  sold: piece
