title: Maple Pecan Granola
author: arrowroot-kitchen
description: Big, salty-sweet clusters of pecans, almonds and coconut. Pressing it flat and leaving it alone while it cools is what makes them hold.
courses: [breakfast, snack]
seasons: [any]
tags: cereal, muesli, nut clusters, trail mix, make ahead, meal prep, gift, vegetarian
prep: 15
cook: 35
wait: 40
serves: 10
sizes: [5, 10, 20]
serving: about 2 oz
freezable: true
portable: true
sweetener: binder
ingredients:
  - 2 ½ tbsp butter -> 2 tbsp coconut oil -> 2 tbsp olive oil, mild -> 2 tbsp avocado oil -> 2 tbsp ghee
  - 6 tbsp maple syrup
  - ¼ cup ground flaxseed
  - 2 tsp vanilla extract
  - 1 tsp ground cinnamon
  - ½ tsp sea salt
  - 2 cups pecans
  - 1 cup sliced almonds
  - 1 ½ cups coconut flakes
  - ½ cup pumpkin seeds
steps:
  - Heat the oven to 300°F and line a 13x18-inch rimmed baking sheet with parchment.
  - "{Melt|liquid=Warm} the butter in a large pot over low heat. Off the heat, stir in the maple syrup, flaxseed, vanilla, cinnamon and salt."
  - Chop half the pecans as fine as crumbs and break up the rest roughly. Add them all to the pot with the almonds, coconut flakes and pumpkin seeds, and stir until everything is sticky.
  - Spread on the baking sheet and bake for 15 minutes. Stir the edges into the middle, then press into a tight layer ½ inch thick.
  - Bake for 15 to 20 minutes more without stirring, until evenly golden brown. Check often near the end; it will still feel soft.
  - Cool on the sheet for 40 minutes, until crisp, then break into clusters.
keeping: Keeps 2 weeks in an airtight jar, or 3 months in the freezer.
