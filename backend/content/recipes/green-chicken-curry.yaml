title: Green Chicken Curry
author: weeknight-table
description: Thai-style curry, no jar. The blender makes the paste. Fry most of it, and save the rest for the last minute to keep things green.
courses: [main]
seasons: [any]
tags: Thai green curry, Asian, spicy, one pan, takeout, takeaway, weeknight, midweek
prep: 28
cook: 17
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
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
  - 2 ½ tbsp fish sauce
  - ½ cup water
  - 2 zucchini, small, cut into ½-inch half-moons
  - 4 sprigs Thai basil
  - 1 lime, cut into wedges
steps:
  - Blend the lemongrass, jalapeños, ginger, garlic, cilantro and ground coriander with a third of the coconut milk on high for about 2 minutes, until smooth. Blades stalling? Add a splash more. For two or three servings, use a mini chopper.
  - Heat the coconut oil in a deep 12-inch skillet over medium-high heat. Fry two thirds of the paste for 3 minutes, stirring, until thick and shiny at the edges.
  - Stir in the chicken and cook for 2 minutes. Add the fish sauce, water and the rest of the coconut milk, and bring to a simmer.
  - Add the zucchini and simmer over medium heat for 5 to 6 minutes, until it is just tender and the chicken reaches 165°F.
  - Stir in the rest of the paste and let it bubble for 1 minute. Off the heat, tear in the basil leaves and squeeze in lime until the sauce tastes lively. Bowls and spoons.
keeping: Fridge, 3 days. Freezer, 2 months. It loses some color and the zucchini softens. Still good. Taking it to work? Ice pack, or piping hot in a warmed flask.
serveWith: [cilantro-lime-cauliflower-rice, smashed-cucumbers, sesame-spinach]
