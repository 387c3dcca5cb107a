title: Green Chicken Curry
author: weeknight-table
description: A Thai-style curry with a fresh paste straight from the blender. Some of the paste is fried for depth and the rest goes in near the end, so the sauce stays green and fragrant.
courses: [main]
seasons: [any]
tags: Thai green curry, Asian, spicy, one pan, takeout, takeaway, weeknight, midweek
prep: 15
cook: 15
serves: 4
sizes: [2, 4, 6, 8]
freezable: true
portable: true
ingredients:
  - 2 stalks lemongrass, pale cores only, thinly sliced
  - 2 jalapeños, stemmed, seeded for less heat
  - 1 oz fresh ginger, unpeeled, thinly sliced
  - 4 cloves garlic, peeled
  - 1 bunch cilantro, with its stems, torn
  - 2 tsp ground coriander
  - 1 ½ cups coconut milk, divided
  - 1 tbsp coconut oil
  - 1 ½ lb boneless chicken thighs, thinly sliced
  - 3 tbsp fish sauce
  - ½ cup water
  - 2 zucchini, small, cut into ½-inch half-moons
  - 4 sprigs Thai basil
  - 1 lime, cut into wedges
steps:
  - Blend the lemongrass, jalapeños, ginger, garlic, cilantro and ground coriander with a third of the coconut milk on high for about 2 minutes, until smooth. Add a little more coconut milk if the blades stall.
  - Heat the coconut oil in a deep 12-inch skillet over medium-high heat. Fry two thirds of the paste for 3 minutes, stirring, until thick and shiny at the edges.
  - Stir in the chicken and cook for 2 minutes. Add the fish sauce, water and the rest of the coconut milk, and bring to a simmer.
  - Add the zucchini and simmer over medium heat for 5 to 6 minutes, until it is just tender and the chicken reaches 165°F.
  - Stir in the rest of the paste and let it bubble for 1 minute. Off the heat, tear in the basil leaves and squeeze in lime until the sauce tastes lively. Serve in bowls, with spoons.
keeping: Keeps 3 days in the fridge, or 2 months in the freezer, though the color dulls and the zucchini softens.
