title: Ginger and Lemon Switchel
author: arrowroot-kitchen
description: The old haymakers' cooler, tart and peppery with just enough maple. Blending the ginger raw draws out its heat with no steeping or cooling.
courses: [drink]
seasons: [spring, summer]
tags: lemonade, ginger ale, ginger beer, haymaker's punch, mocktail, tonic, cold drink, summer, vegetarian, vegan
prep: 10
cook: 0
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 tall glass
freezable: false
portable: true
sweetener: taste
ingredients:
  - 1 ½ oz fresh ginger, scrubbed
  - 4 cups water, cold
  - 2 lemons
  - 5 tbsp maple syrup
  - 2 tbsp apple cider vinegar
  - ⅛ tsp sea salt
  - ice, for serving
steps:
  - Slice the ginger thinly across its fibers, skin and all. Blend it with half the water on high speed for 1 minute.
  - Pour through a fine strainer into a pitcher, pressing the pulp dry with a spoon.
  - Cut a thin slice of lemon for each glass, then squeeze the rest through the strainer.
  - Stir in the maple syrup, vinegar, salt and remaining water. It should taste a little too strong, since the ice will soften it.
  - Fill the glasses with ice, tuck in the lemon slices and pour.
keeping: Keeps 5 days in a closed jar in the fridge. Shake before pouring, as the ginger settles.
leftBehind:
  fresh ginger: 3/4
