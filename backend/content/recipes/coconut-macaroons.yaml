title: Coconut Macaroons
author: honeycomb-bakehouse
description: Toasted outside, moist and chewy within. Warming the mixture first lets the coconut drink up the honey, so nothing puddles in the oven.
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
keeping: Keeps 5 days in an airtight container, or 3 months in the freezer.
