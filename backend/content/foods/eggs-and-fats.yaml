- name: egg
  id: egg
  plural: eggs
  spellings: [whole egg, brown egg, chicken egg]
  otherNames: [hen's egg]
  short: [yolk, egg yolk, egg white]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 57 g
  whole: true
  edible: 88%
  sold: piece

- name: egg yolk
  id: egg-yolk
  plural: egg yolks
  spellings: [yolk]
  short: [egg]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 17 g
  whole: true
  partOf: egg
  yield: 1

- name: egg white
  id: egg-white
  plural: egg whites
  short: [egg, whites]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  cup: 243 g
  each: 33 g
  whole: true
  partOf: egg
  yield: 1

- name: butter
  id: butter
  spellings: [unsalted butter, sweet butter]
  aisle: Eggs & Dairy
  classes: [dairy]
  families: [dairy]
  fodmap: low
  cup: 227 g
  weighed: true
  staple: true
  buy: Unsalted

- name: ghee
  id: ghee
  spellings: [clarified butter, ghee butter]
  aisle: Eggs & Dairy
  classes: [dairy]
  families: [dairy]
  fodmap: low
  cup: 205 g
  staple: true

- name: olive oil
  id: olive-oil
  spellings: [extra-virgin olive oil, EVOO, virgin olive oil, extravirgin olive oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive]
  fodmap: low
  cup: 216 g
  liquid: true

- name: olive oil spray
  id: olive-oil-spray
  spellings: [extra-virgin olive oil spray]
  short: [oil, spray, olive oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Only oil, with no soy lecithin
  buyVital: true

- name: garlic-infused olive oil
  id: garlic-infused-olive-oil
  spellings: [garlic-infused oil, garlic oil]
  short: [oil, olive oil]
  aisle: Oils & Vinegars
  classes: none
  families: [garlic, olive]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Clear oil, with no pieces of garlic in it
  buyVital: true

- name: avocado oil
  id: avocado-oil
  otherNames: [neutral oil, cooking oil, neutral cooking oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [avocado]
  fodmap: low
  cup: 218 g
  liquid: true

- name: avocado oil spray
  id: avocado-oil-spray
  short: [oil, spray]
  aisle: Oils & Vinegars
  classes: none
  families: [avocado]
  fodmap: low
  cup: 218 g
  liquid: true
  buy: Only oil, with no soy lecithin
  buyVital: true

- name: coconut oil
  id: coconut-oil
  spellings: [virgin coconut oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g

- name: coconut oil spray
  id: coconut-oil-spray
  short: [oil, spray]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g
  buy: Only oil, with no soy lecithin
  buyVital: true

- name: refined coconut oil
  id: refined-coconut-oil
  spellings: [unscented coconut oil]
  otherNames: [odourless coconut oil]
  short: [oil, coconut oil]
  aisle: Oils & Vinegars
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 218 g

- name: toasted sesame oil
  id: toasted-sesame-oil
  spellings: [sesame oil, roasted sesame oil, dark sesame oil, Asian sesame oil, sesame seed oil, dark sesame seed oil, Chinese sesame oil, Asian dark sesame oil, Oriental sesame oil, dark roasted sesame oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [sesame]
  families: [sesame]
  fodmap: low
  cup: 218 g
  liquid: true

- name: untoasted sesame oil
  id: untoasted-sesame-oil
  spellings: [cold-pressed sesame oil, light sesame oil, unrefined sesame oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [sesame]
  families: [sesame]
  fodmap: low
  cup: 218 g
  liquid: true

- name: walnut oil
  id: walnut-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [walnuts]
  fodmap: low
  cup: 218 g
  liquid: true

- name: macadamia oil
  id: macadamia-oil
  spellings: [macadamia nut oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [macadamia nuts]
  fodmap: low
  cup: 218 g
  liquid: true

- name: lard
  id: lard
  spellings: [pork lard]
  sorts: [leaf lard]
  otherNames: [pork fat, pork dripping]
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [pork]
  fodmap: low
  cup: 205 g
  buy: Not hydrogenated

- name: bacon fat
  id: bacon-fat
  spellings: [bacon drippings, bacon grease]
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [pork]
  fodmap: low
  cup: 205 g
  buy: Save it from bacon with no sugar in the cure
  buyVital: true

- name: beef tallow
  id: beef-tallow
  spellings: [tallow, beef dripping]
  otherNames: [dripping, beef fat]
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [beef]
  fodmap: low
  cup: 205 g

- name: duck fat
  id: duck-fat
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [duck]
  fodmap: low
  cup: 205 g

- name: chicken fat
  id: chicken-fat
  spellings: [schmaltz]
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [chicken]
  fodmap: low
  cup: 205 g
  buy: Rendered without onion
  buyVital: true

- name: palm shortening
  id: palm-shortening
  otherNames: [palm fat]
  short: [shortening, fat]
  aisle: Oils & Vinegars
  classes: none
  families: [palm]
  fodmap: low
  cup: 192 g
  buy: Only palm oil, not hydrogenated
  buyVital: true

- name: salted butter
  id: salted-butter
  short: [butter]
  aisle: Eggs & Dairy
  classes: [dairy]
  families: [dairy]
  fodmap: low
  cup: 227 g
  weighed: true
  staple: true

- name: light olive oil
  id: light-olive-oil
  spellings: [refined olive oil, extra-light olive oil, light-flavored olive oil, light-tasting olive oil]
  otherNames: [neutral oil, cooking oil, neutral cooking oil]
  short: [oil, olive oil]
  aisle: Oils & Vinegars
  classes: none
  families: [olive]
  fodmap: low
  cup: 216 g
  liquid: true
  buy: Only olive oil, not a blend
  buyVital: true

- name: sunflower oil
  id: sunflower-oil
  spellings: [sunflower seed oil]
  otherNames: [neutral oil, cooking oil, neutral cooking oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [sunflower seeds, seed oils]
  fodmap: low
  cup: 218 g
  liquid: true

- name: canola oil
  id: canola-oil
  spellings: [rapeseed oil, rape seed oil]
  otherNames: [neutral oil, cooking oil, neutral cooking oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [canola, seed oils]
  fodmap: low
  cup: 218 g
  liquid: true
  buy: Only canola, not a blend with soybean or corn oil
  buyVital: true

- name: grapeseed oil
  id: grapeseed-oil
  spellings: [grape seed oil]
  short: [oil]
  aisle: Oils & Vinegars
  classes: none
  families: [grape, seed oils]
  fodmap: low
  cup: 218 g
  liquid: true

- name: hazelnut oil
  id: hazelnut-oil
  short: [oil]
  aisle: Oils & Vinegars
  classes: [nut]
  families: [hazelnuts]
  fodmap: low
  cup: 218 g
  liquid: true

- name: goose fat
  id: goose-fat
  short: [fat]
  aisle: Oils & Vinegars
  classes: none
  families: [goose]
  fodmap: low
  cup: 205 g

- name: quail egg
  id: quail-egg
  plural: quail eggs
  spellings: [quails' egg, quail's egg, quails egg]
  short: [egg]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  each: 9 g
  whole: true
  edible: 88%
  sold: piece

- name: duck egg
  id: duck-egg
  plural: duck eggs
  short: [egg]
  aisle: Eggs & Dairy
  classes: [egg]
  families: [egg]
  fodmap: low
  each: 70 g
  whole: true
  edible: 88%
  sold: piece
