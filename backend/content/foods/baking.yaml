- name: almond flour
  spellings: [blanched almond flour]
  short: [flour]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: 24 g
  cup: 96 g
  buy: Blanched and finely ground

- name: almond meal
  short: [meal]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: 24 g
  cup: 84 g

- name: hazelnut flour
  short: [flour]
  aisle: Baking
  classes: [nut]
  families: [hazelnuts]
  fodmap: 15 g
  cup: 89 g

- name: coconut flour
  short: [flour]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: high
  cup: 128 g

- name: cassava flour
  short: [flour, cassava]
  aisle: Baking
  families: [cassava]
  fodmap: 50 g
  cup: 140 g
  buy: Not tapioca starch, which bakes differently

- name: tapioca starch
  spellings: [tapioca flour]
  short: [starch, tapioca]
  aisle: Baking
  families: [cassava]
  fodmap: low
  cup: 113 g

- name: arrowroot starch
  spellings: [arrowroot, arrowroot powder, arrowroot flour]
  short: [starch]
  aisle: Baking
  fodmap: low
  cup: 128 g

- name: potato starch
  short: [starch]
  aisle: Baking
  classes: [nightshade]
  families: [potato]
  fodmap: low
  cup: 152 g

- name: baking soda
  spellings: [bicarbonate of soda]
  short: [soda]
  aisle: Baking
  fodmap: low
  cup: 221 g

- name: cream of tartar
  aisle: Baking
  fodmap: low
  cup: 144 g

- name: gelatin
  spellings: [gelatin powder, powdered gelatin, unflavored gelatin]
  aisle: Baking
  families: [beef, pork]
  fodmap: low
  cup: 112 g
  buy: Unflavored powder

- name: psyllium husk
  spellings: [psyllium]
  aisle: Baking
  fodmap: low
  cup: 80 g

- name: cocoa powder
  spellings: [unsweetened cocoa powder, cocoa, cacao powder]
  aisle: Baking
  families: [cocoa]
  fodmap: 8 g
  cup: 86 g
  buy: Unsweetened, with no milk powder

- name: cacao nibs
  spellings: [cocoa nibs]
  short: [nibs]
  aisle: Baking
  families: [cocoa]
  fodmap: 8 g
  cup: 120 g
  buy: Unsweetened

- name: cacao butter
  spellings: [cocoa butter]
  aisle: Baking
  families: [cocoa]
  fodmap: low
  cup: 218 g

- name: unsweetened chocolate
  short: [chocolate]
  aisle: Baking
  families: [cocoa]
  fodmap: 15 g
  cup: 132 g
  buy: 100% cacao, with no milk or soy lecithin

- name: vanilla extract
  spellings: [pure vanilla extract]
  short: [vanilla]
  aisle: Baking
  families: [vanilla]
  fodmap: low
  cup: 208 g
  liquid: true
  buy: No sugar or corn syrup

- name: vanilla bean
  plural: vanilla beans
  spellings: [vanilla pod]
  short: [vanilla]
  aisle: Baking
  families: [vanilla]
  fodmap: low
  each: 4 g

- name: almond extract
  short: [extract]
  aisle: Baking
  classes: [nut]
  families: [almonds]
  fodmap: low
  cup: 208 g
  liquid: true

- name: shredded coconut
  spellings: [unsweetened shredded coconut, desiccated coconut]
  short: [coconut]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: 30 g
  cup: 80 g
  buy: Unsweetened

- name: coconut flakes
  spellings: [unsweetened coconut flakes]
  short: [coconut]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: 30 g
  cup: 60 g
  buy: Unsweetened

- name: coconut butter
  spellings: [creamed coconut]
  aisle: Baking
  classes: [coconut]
  families: [coconut]
  fodmap: 15 g
  cup: 256 g

- name: honey
  spellings: [raw honey]
  aisle: Baking
  classes: [sweetener]
  families: [honey]
  fodmap: high
  cup: 339 g
  caution: Honey is not safe for children under 12 months.

- name: maple syrup
  spellings: [pure maple syrup]
  short: [maple, syrup]
  aisle: Baking
  classes: [sweetener]
  families: [maple]
  fodmap: 40 g
  cup: 315 g
  liquid: true
  buy: Pure maple, not pancake syrup

- name: coconut crystals
  spellings: [coconut sugar]
  short: [crystals]
  aisle: Baking
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 4 g
  cup: 155 g

- name: coconut nectar
  short: [nectar]
  aisle: Baking
  classes: [sweetener, coconut]
  families: [coconut]
  fodmap: 4 g
  cup: 330 g

- name: stevia
  spellings: [stevia powder]
  aisle: Baking
  classes: [sweetener]
  families: [stevia]
  fodmap: low
  cup: 120 g
  buy: Pure stevia, with no dextrose, inulin or erythritol

- name: liquid stevia
  short: [stevia]
  aisle: Baking
  classes: [sweetener]
  families: [stevia]
  fodmap: low
  cup: 237 g
  liquid: true
  buy: Pure stevia, with no other sweetener
