title: Golden Chicken Stew
author: gentle-plate
description: All the comfort of a mild ~curry~, from ginger, turmeric and coriander. Crushed parsnips thicken the pot, so a modest amount of coconut milk is enough to make it creamy.
courses: [main]
seasons: [autumn, winter]
tags: mild chicken curry, like korma, casserole, one pot, slow cooker, crockpot, pressure cooker, Instant Pot, batch cooking, make ahead, comfort food, family, kids
prep: 20
cook: 43
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: true
portable: true
serveWith: nothing
cooker: Brown the chicken and spices, and use half the water. Slow-cook with the roots on low for 5 hours, or pressure-cook on high for 5 minutes with a natural release. Add the coconut milk afterward. A small batch may need topping up to your pressure cooker's minimum.
ingredients:
  - 2 tbsp avocado oil
  - 1 ½ lb boneless chicken thighs, cut into 2-inch pieces
  - 1 ¼ tsp sea salt
  - 2 tbsp fresh ginger, grated
  - 2 tsp ground coriander
  - 1 tsp ground cumin
  - 1 tsp ground turmeric
  - 2 cups water
  - 12 oz carrots, peeled and thickly sliced
  - 1 lb parsnips, peeled and cut into 1-inch chunks
  - 1 cup coconut milk
  - 4 tsp lime juice
  - 4 tbsp cilantro, chopped
steps:
  - Heat the oil in a wide pot over medium-high heat. Add the chicken and salt and cook for 8 minutes, turning once, until golden.
  - Lower the heat to medium. Add the ginger, coriander, cumin and turmeric and stir for 1 minute, until fragrant.
  - Pour in the water and loosen the browned bits. Add the carrots and parsnips, cover and simmer gently for 25 minutes, until they are soft and the chicken is past 165°F.
  - Crush several pieces of parsnip against the side of the pot. Stir in the coconut milk and warm through for 2 minutes.
  - Add the lime juice, and scatter the cilantro over each bowl.
keeping: You can keep it for 4 days in the fridge or 3 months in the freezer. Carry it piping hot in a warmed flask.
