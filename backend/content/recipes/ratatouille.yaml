title: Ratatouille
author: arrowroot-kitchen
description: The eggplant and zucchini are browned on their own before they meet the tomatoes, so each keeps its shape and flavor. It is even better the next day.
courses: [side]
seasons: [summer]
tags: vegetable stew, French, Provençal, Mediterranean, meatless, veggie, one pot, batch cooking, make ahead, summer, vegetarian, vegan
prep: 25
cook: 60
wait: 10
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
freezable: true
portable: true
ingredients:
  - 1 lb eggplant
  - 1 lb zucchini
  - 1 ½ tsp sea salt, divided
  - 6 tbsp olive oil, divided
  - 6 oz yellow onion, chopped
  - 3 red bell peppers, small, cut into chunks
  - 3 cloves garlic, sliced
  - 1 ½ lb tomatoes, very ripe, chopped
  - 3 sprigs fresh thyme
  - ¾ cup fresh basil, torn
steps:
  - Cut the eggplant and zucchini into 1-inch chunks, keeping them apart. Toss the eggplant with half the salt and leave it in a colander for 15 minutes.
  - Heat a quarter of the oil in a wide Dutch oven over medium-high heat. Brown the zucchini, about 6 minutes, and spoon it into a bowl while it is still firm.
  - Pat the eggplant dry. Add two-thirds of the remaining oil and fry the eggplant until golden, about 8 minutes, then add it to the bowl.
  - Lower the heat to medium and cook the onion and peppers in the last of the oil until soft, about 10 minutes. Stir in the garlic for 1 minute.
  - Add the tomatoes, thyme and the rest of the salt. Simmer, scraping the pot, until they collapse into a sauce, about 10 minutes.
  - Fold in the eggplant and zucchini. Cook uncovered over medium-low heat until everything is tender and no liquid pools, 20 to 25 minutes.
  - Remove the thyme, let the pot stand for 10 minutes and stir in the basil.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer.
leftBehind:
  sea salt: 1/4
