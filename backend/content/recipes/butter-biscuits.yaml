title: Tender Almond Biscuits
author: honeycomb-bakehouse
description: American biscuits with crisp tops and soft middles, unsweetened so that they suit supper as well as breakfast. They rise only a little, so cut them as thick as you want to eat them.
courses: [side, breakfast]
seasons: [any]
tags: Southern biscuits, savory scones, dinner rolls, bread, baking, American, brunch, Thanksgiving, comfort food, vegetarian
prep: 15
cook: 15
wait: 20
serves: 8
sizes: [4, 8, 12, 16]
pansForEverySize: true
serving: 1 biscuit
freezable: true
portable: true
withhold:
  fodmap: One biscuit is exactly the cap for almond flour, and just over it when weighed in metric.
makes: [biscuits]
ingredients:
  - 2 cups almond flour
  - ½ cup arrowroot starch
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ½ tsp sea salt
  - 5 tbsp butter, cold and diced -> 4 tbsp palm shortening, cold -> 4 tbsp refined coconut oil, solid -> 4 tbsp ghee, chilled until firm
  - 2 large eggs, cold, beaten
steps:
  - Heat the oven to 400°F, with a rack above the middle. Line a large baking sheet with parchment, or two for the largest batch.
  - Whisk the almond flour, arrowroot, cream of tartar, baking soda and salt. Rub in the butter until the largest pieces are pea-sized.
  - Stir in the eggs with a fork to make a soft, tacky dough. Chill it in the freezer for 10 minutes.
  - Pat the dough 1 inch thick on a piece of parchment. Cut one round per serving with a wet 2-inch cutter, pressing straight down, and gather the scraps for the last ones.
  - Set them 2 inches apart on the sheet and bake for 13 to 16 minutes, until golden on top and firm at the sides.
  - Leave on the sheet for 10 minutes, as they are fragile while hot. Split them with a fork.
keeping: Store in a tin for 2 days, or in the freezer for 2 months. Warm in a moderate oven to crisp the tops again.
