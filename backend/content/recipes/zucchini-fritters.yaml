title: Zucchini and Mint Fritters
author: arrowroot-kitchen
description: Lacy-edged fritters in the Greek manner, full of mint and scallion. The harder you wring the zucchini, the crisper they fry.
courses: [snack]
seasons: [spring, summer]
tags: vegetable fritters, veggie patties, savory pancakes, kolokithokeftedes, Greek, Mediterranean, meze, meatless, appetizer, starter, lunchbox, vegetarian
prep: 20
cook: 25
wait: 10
serves: 4
sizes: [2, 4, 6, 8]
serving: 3 fritters
freezable: true
portable: true
ingredients:
  - 1 ½ lb zucchini, coarsely grated
  - 1 tsp sea salt
  - 2 large eggs
  - ½ cup almond flour
  - ¼ cup arrowroot starch
  - 4 scallions, thinly sliced
  - ½ cup fresh mint, chopped
  - ¼ tsp black pepper
  - 1 lemon, zested, then cut into wedges
  - 4 tbsp ghee, divided -> 4 tbsp olive oil, divided -> 4 tbsp avocado oil, divided
steps:
  - Toss the zucchini with the salt in a colander and leave for 10 minutes. Gather it in a clean towel and wring until no more liquid comes out.
  - Beat the eggs with the almond flour and arrowroot. Stir in the zucchini, scallions, mint, pepper and the zest of the lemon.
  - Heat half the ghee in a 12-inch skillet over medium heat, until a drop of batter sizzles.
  - Working in batches, spoon in mounds of batter, 3 per serving, and flatten them to 3-inch rounds.
  - Fry until deep golden and firm in the middle, 3 to 4 minutes a side. Stir the batter and add some of the remaining ghee before each batch.
  - Drain on a rack so the undersides stay crisp, and serve with the lemon wedges.
keeping: Keeps 3 days in the fridge, or 2 months in the freezer. Reheat on a rack in a hot oven. Carry them with an ice pack.
leftBehind:
  sea salt: half
  ghee: 1/4
