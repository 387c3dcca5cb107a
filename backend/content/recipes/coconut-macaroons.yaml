title: Coconut Macaroons
author: honeycomb-bakehouse
description: Deep gold on the peaks, snow white and chewy within. The mixture is warmed before it is shaped, so the coconut drinks up the honey and every one bakes with a clean foot.
courses: [dessert]
seasons: [spring, winter]
tags: cookies, biscuits, baking, flourless, sweet treat, Passover, Christmas, gift, vegetarian
prep: 15
cook: 25
wait: 40
serves: 8
sizes: [4, 8, 16, 24]
serving: 2 macaroons
freezable: true
portable: true
sweetener: binder
ingredients:
  - 2 large egg whites
  - 5 tbsp honey
  - ¼ tsp sea salt
  - 2 cups shredded coconut, fine
  - 1 tsp vanilla extract
steps:
  - Whisk the egg whites, honey and salt in a saucepan until frothy, then stir in the shredded coconut.
  - Set over medium-low heat and stir constantly for 4 to 5 minutes, until the mixture is hot and sticky and no liquid pools on the bottom.
  - Off the heat, stir in the vanilla and let it stand for 20 minutes. Heat the oven to 325°F and line a baking sheet with parchment.
  - With wet hands, pack the mixture firmly into 1 ¼-inch mounds, 2 per serving. Set them 1 inch apart and tuck in any stray shreds, which would scorch.
  - Bake in the upper part of the oven for 16 to 20 minutes, turning the sheet once, until deep gold on the peaks and around the base.
  - Cool on the sheet for 20 minutes. They are fragile while hot and firm up as they sit.
keeping: Store in a tight tin for 5 days, with parchment between the layers, or freeze for 3 months.
