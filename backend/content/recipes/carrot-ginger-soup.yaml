title: Carrot and Ginger Soup
author: gentle-plate
description: A smooth, quiet soup made with plain water, so there is no label to read. Browned carrots give it depth, and ginger goes in twice, early for warmth and at the end for brightness.
courses: [soup]
seasons: [autumn, winter, spring]
tags: vegetable soup, creamy, meatless, veggie, lunch, starter, one pot, make ahead, winter, vegetarian, vegan
prep: 20
cook: 40
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 2 lb carrots, peeled
  - 2 tbsp coconut oil
  - 1 ¼ tsp sea salt
  - 1 ½ oz fresh ginger, peeled and grated
  - 1 cup scallion greens, sliced
  - 2 tsp ground coriander
  - ½ tsp ground turmeric
  - 4 ½ cups water
  - ¾ cup coconut milk, full-fat
  - 1 lime, juiced
steps:
  - Slice the carrots ½ inch thick. Melt the oil in a 5-quart pot over medium-high heat and add them with the salt.
  - Cook for 12 minutes, stirring only every few minutes, until the carrots are browned in patches and the bottom of the pot is golden.
  - Lower the heat to medium. Add three-quarters of the ginger, most of the scallion greens, the coriander and turmeric, and stir for 1 minute.
  - Pour in the water, scrape the pot clean and bring to a boil. Cover and simmer for about 18 minutes, until the carrots crush easily.
  - Add the remaining ginger and most of the coconut milk. Blend until very smooth, with an immersion blender or in small batches with the lid vented, thinning with hot water if needed.
  - Stir in the lime juice a little at a time, until the soup tastes bright rather than sweet. Top each bowl with the remaining coconut milk and scallion greens.
keeping: You can keep it for 4 days in the fridge, or freeze single servings for up to 3 months, ready for a day when cooking is too much. It travels well in a flask.
