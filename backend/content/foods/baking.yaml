- name: almond flour
  id: almond-flour
  spellings: [blanched almond flour, ground almonds, ground blanched almonds, blanched almond meal]
  otherNames: [almond meal]
  short: [flour]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: 24 g
  fodmapTypes: [oligosaccharides]
  cup: 96 g
  weighed: true
  buy: Blanched and finely ground
  buyMetric: Blanched and finely ground; also sold as ground almonds

- name: almond meal
  id: almond-meal
  otherNames: [ground almonds, almond flour]
  short: [meal]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: 24 g
  fodmapTypes: [oligosaccharides]
  cup: 84 g
  weighed: true

- name: hazelnut flour
  id: hazelnut-flour
  spellings: [hazelnut meal, ground hazelnuts]
  short: [flour]
  aisle: Baking
  classes: [nut]
  families: [hazelnuts]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 89 g
  weighed: true

- name: coconut flour
  id: coconut-flour
  short: [flour]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: high
  cup: 128 g
  weighed: true

- name: cassava flour
  id: cassava-flour
  otherNames: [manioc flour, yuca flour]
  short: [flour, cassava]
  aisle: Baking
  classes: none
  families: [cassava]
  fodmap: 50 g
  fodmapTypes: [oligosaccharides]
  cup: 140 g
  weighed: true
  buy: Not tapioca starch, which bakes differently

- name: tapioca starch
  id: tapioca-starch
  spellings: [tapioca flour]
  otherNames: [cassava starch]
  short: [starch, tapioca]
  aisle: Baking
  classes: none
  families: [cassava]
  fodmap: low
  cup: 113 g

- name: arrowroot starch
  id: arrowroot-starch
  spellings: [arrowroot, arrowroot powder, arrowroot flour]
  otherNames: [ground arrowroot]
  short: [starch]
  aisle: Baking
  classes: none
  families: [arrowroot]
  fodmap: low
  cup: 128 g

- name: potato starch
  id: potato-starch
  otherNames: [potato flour]
  short: [starch]
  aisle: Baking
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 152 g

- name: baking soda
  id: baking-soda
  spellings: [bicarbonate of soda, bicarb soda, bicarbonate soda]
  otherNames: [bicarb, sodium bicarbonate]
  short: [soda]
  aisle: Baking
  classes: none
  fodmap: low
  exact: true
  cup: 221 g

- name: cream of tartar
  id: cream-of-tartar
  aisle: Baking
  classes: none
  fodmap: low
  cup: 144 g

- name: gelatin
  id: gelatin
  spellings: [gelatin powder, powdered gelatin, unflavored gelatin, gelatine, powdered gelatine]
  aisle: Baking
  classes: none
  families: [gelatin]
  hides: [beef, pork]
  fodmap: low
  exact: true
  cup: 112 g
  buy: Unflavored powder

- name: psyllium husk
  id: psyllium-husk
  spellings: [psyllium]
  otherNames: [ispaghula husk]
  aisle: Baking
  classes: none
  families: [psyllium]
  fodmap: low
  exact: true
  cup: 80 g
  buy: Blond, as darker kinds can bake purple

- name: cocoa powder
  id: cocoa-powder
  spellings: [unsweetened cocoa powder, cocoa, baking cocoa]
  sorts: [dark cocoa powder, black cocoa powder, Dutch cocoa, dark cocoa, dark unsweetened cocoa powder, cacao powder]
  otherNames: [cacao]
  aisle: Baking
  classes: none
  families: [cocoa]
  fodmap: 8 g
  fodmapTypes: [oligosaccharides]
  cup: 86 g
  buy: Unsweetened, with no milk powder
  buyVital: true

- name: cacao nibs
  id: cacao-nibs
  spellings: [cocoa nibs]
  short: [nibs]
  aisle: Baking
  classes: none
  families: [cocoa]
  fodmap: 8 g
  fodmapTypes: [oligosaccharides]
  cup: 120 g
  buy: Unsweetened
  buyVital: true

- name: cacao butter
  id: cacao-butter
  spellings: [cocoa butter]
  aisle: Baking
  classes: none
  families: [cocoa]
  fodmap: low
  cup: 218 g
  weighed: true

- name: unsweetened chocolate
  id: unsweetened-chocolate
  spellings: [unsweetened baking chocolate]
  otherNames: [baking chocolate, cocoa mass]
  short: [chocolate]
  aisle: Baking
  classes: none
  families: [cocoa]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides]
  cup: 132 g
  sold: bar of 4 oz
  soldMetric: bar of 100 g
  buy: 100% cacao, with no milk or soy lecithin
  buyVital: true

- name: vanilla extract
  id: vanilla-extract
  spellings: [pure vanilla extract, vanilla, vanilla essence]
  short: [vanilla]
  aisle: Baking
  classes: none
  families: [vanilla]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: vanilla bean
  id: vanilla-bean
  plural: vanilla beans
  spellings: [vanilla pod]
  short: [vanilla]
  aisle: Baking
  classes: none
  families: [vanilla]
  fodmap: low
  each: 4 g
  sold: piece

- name: almond extract
  id: almond-extract
  spellings: [almond essence]
  short: [extract]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: With no added sugar

- name: shredded coconut
  id: shredded-coconut
  spellings: [unsweetened shredded coconut, desiccated coconut, dessicated coconut, dried coconut]
  otherNames: [grated coconut]
  short: [coconut]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: 30 g
  fodmapTypes: [polyols]
  cup: 80 g
  buy: Unsweetened
  buyVital: true

- name: coconut flakes
  id: coconut-flakes
  spellings: [unsweetened coconut flakes, flaked coconut, coconut chips]
  short: [coconut]
  aisle: Baking
  forms: [dried]
  classes: [coconut]
  families: [coconut]
  fodmap: 30 g
  fodmapTypes: [polyols]
  cup: 60 g
  buy: Unsweetened
  buyVital: true

- name: coconut butter
  id: coconut-butter
  spellings: [creamed coconut]
  otherNames: [coconut manna]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: 15 g
  fodmapTypes: [oligosaccharides, polyols]
  cup: 256 g
  buy: With no added sugar

- name: honey
  id: honey
  spellings: [raw honey, runny honey, clear honey, liquid honey]
  sorts: [dark honey, blossom honey, heather honey, light-colored honey, thyme honey, lavender honey, manuka honey, orange blossom honey]
  aisle: Baking
  classes: [sweetener]
  families: [honey]
  fodmap: high
  cup: 339 g
  caution: honey

- name: maple syrup
  id: maple-syrup
  spellings: [pure maple syrup]
  sorts: [dark maple syrup, amber maple syrup]
  short: [maple, syrup]
  aisle: Baking
  classes: [sweetener]
  families: [maple]
  fodmap: 40 g
  fodmapTypes: [oligosaccharides]
  cup: 315 g
  liquid: true
  buy: Pure maple, not pancake syrup

- name: coconut crystals
  id: coconut-crystals
  spellings: [coconut sugar, coconut palm sugar]
  otherNames: [coconut blossom sugar]
  short: [crystals]
  aisle: Baking
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 4 g
  fodmapTypes: [oligosaccharides]
  cup: 155 g

- name: coconut nectar
  id: coconut-nectar
  otherNames: [coconut blossom nectar, coconut blossom syrup]
  short: [nectar]
  aisle: Baking
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 4 g
  fodmapTypes: [oligosaccharides]
  cup: 330 g

- name: stevia
  id: stevia
  spellings: [stevia powder]
  aisle: Baking
  classes: [sweetener]
  families: [stevia]
  fodmap: low
  cup: 120 g
  buy: Pure stevia, with no dextrose, inulin or erythritol
  buyVital: true

- name: liquid stevia
  id: liquid-stevia
  otherNames: [stevia drops]
  short: [stevia]
  aisle: Baking
  classes: [sweetener]
  families: [stevia]
  fodmap: low
  cup: 237 g
  liquid: true
  buy: Pure stevia, with no other sweetener
  buyVital: true

- name: active dry yeast
  id: active-dry-yeast
  spellings: [dried yeast, dry yeast, dried active yeast, dry active yeast, active dried yeast]
  short: [yeast]
  aisle: Baking
  classes: none
  families: [yeast]
  fodmap: low
  exact: true
  cup: 150 g
  buy: Marked gluten-free, with no wheat, corn or potato starch
  buyVital: true

- name: instant yeast
  id: instant-yeast
  spellings: [instant dry yeast, fast-action yeast, fast-action dried yeast, rapid-rise yeast, quick-rise yeast, easy-blend yeast, easy-blend dried yeast, instant dried yeast, quick-rising dry yeast, quick-rising yeast, rapid-rising yeast, quick yeast, fast-acting yeast, fast-rising yeast, quick-action yeast, fast-acting dried yeast, quick-action dried yeast, rapid-rise dry yeast, easy-bake yeast]
  short: [yeast]
  aisle: Baking
  classes: none
  families: [yeast]
  fodmap: low
  exact: true
  cup: 150 g
  buy: Marked gluten-free, with no wheat, corn or potato starch
  buyVital: true

- name: psyllium husk powder
  id: psyllium-husk-powder
  spellings: [ground psyllium husk, psyllium powder, ground psyllium]
  short: [psyllium]
  aisle: Baking
  classes: none
  families: [psyllium]
  fodmap: low
  exact: true
  cup: 150 g
  weighed: true
  buy: Blond, as darker kinds can bake purple

- name: grain-free baking powder
  id: grain-free-baking-powder
  spellings: [paleo baking powder, corn-free baking powder]
  short: [baking powder]
  aisle: Baking
  classes: [nightshade]
  hides: [cassava, potato]
  fodmap: low
  exact: true
  cup: 220 g
  buy: With no cornstarch, wheat or rice flour
  buyVital: true

- name: tigernut flour
  id: tigernut-flour
  spellings: [tiger nut flour]
  aisle: Baking
  classes: none
  families: [tigernuts]
  fodmap: high
  cup: 120 g
  weighed: true

- name: sunflower seed flour
  id: sunflower-seed-flour
  spellings: [sunflower seed meal]
  aisle: Baking
  classes: none
  families: [sunflower seeds]
  fodmap: 6 g
  fodmapTypes: [oligosaccharides]
  cup: 100 g
  weighed: true

- name: agar powder
  id: agar-powder
  spellings: [agar, agar-agar, agar-agar powder]
  aisle: Baking
  classes: none
  families: [seaweed]
  fodmap: 2 g
  fodmapTypes: [oligosaccharides]
  exact: true
  cup: 130 g
  buy: Only agar, with no sugar
  buyVital: true

- name: espresso powder
  id: espresso-powder
  spellings: [instant espresso powder, instant espresso, instant espresso coffee, instant espresso coffee powder]
  short: [espresso, coffee]
  aisle: Baking
  classes: none
  families: [coffee]
  fodmap: 4 g
  fodmapTypes: [oligosaccharides]
  cup: 60 g
  buy: Only coffee
  buyVital: true

- name: vanilla powder
  id: vanilla-powder
  spellings: [vanilla bean powder, ground vanilla]
  short: [vanilla]
  aisle: Baking
  classes: none
  families: [vanilla]
  fodmap: low
  cup: 100 g
  buy: Only ground vanilla beans, with no sugar or dextrose
  buyVital: true

- name: peppermint extract
  id: peppermint-extract
  spellings: [mint extract, peppermint essence]
  short: [extract, peppermint]
  aisle: Baking
  classes: none
  families: [mint]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: lemon extract
  id: lemon-extract
  spellings: [lemon essence]
  short: [extract]
  aisle: Baking
  classes: none
  families: [lemon]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: rose water
  id: rose-water
  spellings: [rosewater]
  aisle: Baking
  classes: none
  families: [rose]
  fodmap: low
  cup: 237 g
  liquid: true
  buy: With no added sugar

- name: orange blossom water
  id: orange-blossom-water
  spellings: [orange flower water]
  aisle: Baking
  classes: none
  families: [orange]
  fodmap: low
  cup: 237 g
  liquid: true
  buy: With no added sugar

- name: gelatin sheet
  id: gelatin-sheet
  exact: true
  plural: gelatin sheets
  spellings: [gelatine sheet, gelatin leaf, gelatine leaf, leaf gelatin, leaf gelatine]
  short: [gelatin, gelatine]
  aisle: Baking
  classes: none
  families: [gelatin]
  hides: [beef, pork]
  fodmap: low
  each: 2 g

- name: fresh yeast
  id: fresh-yeast
  spellings: [compressed yeast]
  exact: true
  short: [yeast]
  aisle: Baking
  classes: none
  families: [yeast]
  fodmap: low
  cup: 150 g
  buy: Marked gluten-free, with no potato starch
  buyVital: true

- name: coffee extract
  id: coffee-extract
  short: [extract]
  aisle: Baking
  classes: none
  families: [coffee]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar, chicory or corn syrup
  buyVital: true

- name: orange extract
  id: orange-extract
  spellings: [orange essence]
  short: [extract]
  aisle: Baking
  classes: none
  families: [orange]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: coconut extract
  id: coconut-extract
  short: [extract]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: chestnut flour
  id: chestnut-flour
  short: [flour]
  aisle: Baking
  classes: [nut]
  families: [chestnuts]
  fodmap: high
  cup: 100 g

- name: ground walnuts
  id: ground-walnuts
  spellings: [walnut meal]
  aisle: Baking
  classes: [nut]
  families: [walnuts]
  fodmap: high
  cup: 80 g

- name: ground pecans
  id: ground-pecans
  spellings: [pecan meal]
  aisle: Baking
  classes: [nut]
  families: [pecans]
  fodmap: high
  cup: 95 g

- name: tapioca pearls
  id: tapioca-pearls
  spellings: [pearl tapioca]
  short: [tapioca]
  aisle: Baking
  classes: none
  families: [cassava]
  fodmap: high
  cup: 152 g
  buy: Only tapioca, with no sugar
  buyVital: true

- name: quick-cooking tapioca
  id: quick-cooking-tapioca
  spellings: [instant tapioca]
  short: [tapioca]
  aisle: Baking
  classes: none
  families: [cassava]
  fodmap: high
  cup: 152 g
  buy: Only tapioca, with no sugar
  buyVital: true

- name: instant coffee
  id: instant-coffee
  spellings: [instant coffee granules, instant coffee powder, instant coffee crystals, coffee granules]
  short: [coffee]
  aisle: Baking
  forms: [dried, ground]
  classes: none
  families: [coffee]
  fodmap: 4 g
  cup: 48 g
  buy: Only coffee, with no chicory or barley
  buyVital: true

- name: anise extract
  id: anise-extract
  short: [extract]
  aisle: Baking
  classes: none
  families: [anise]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup
  buyVital: true

- name: agar flakes
  id: agar-flakes
  spellings: [agar-agar flakes]
  short: [agar]
  aisle: Baking
  classes: none
  families: [seaweed]
  fodmap: low
  cup: 40 g
  buy: Unsweetened
