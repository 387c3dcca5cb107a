title: Chicken Piccata
author: weeknight-table
description: Thin cutlets cook fast. Fry them gold, hit the pan with lemon and capers, and there's your sauce.
courses: [main]
seasons: [spring]
tags: lemon chicken, cutlets, escalopes, scaloppine, Italian, pan fried, skillet, one pan, weeknight, midweek
prep: 16
cook: 21
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 1 ½ lb chicken breasts, boneless and skinless
  - ¾ tsp sea salt
  - ¼ tsp black pepper
  - 4 tbsp cassava flour
  - 2 tbsp avocado oil, divided
  - 2 cloves garlic, minced
  - 1 cup chicken bone broth, unsalted
  - 2 tbsp capers, drained
  - 2 lemons
  - 3 tbsp butter, cold, cubed -> 2 tbsp olive oil -> 2 tbsp duck fat, cold -> 2 tbsp ghee, cold
  - 6 sprigs parsley, chopped
steps:
  - Juice half the lemons and cut the rest into wedges.
  - Slice each chicken breast through its middle into cutlets, and pound any thick parts to just under ½ inch. Season with the salt and pepper, coat in the cassava flour and shake off the excess.
  - Heat half the avocado oil in a 12-inch skillet over medium-high. Fry half the chicken for about 3 minutes a side, until golden and 165°F inside. Onto a plate. Repeat with the remaining avocado oil and chicken.
  - Lower the heat to medium and stir the garlic in the pan for 20 seconds. Add the broth and capers, scrape up the browned bits and boil for about 4 minutes, until reduced by half.
  - Add the lemon juice to the pan. Turn the chicken in the sauce for 1 minute, then lift it onto plates.
  - Take the pan off the heat and {swirl in the butter a few cubes at a time|whisk in the butter a little at a time|liquid=whisk in the butter in a thin stream}, until the sauce is glossy.
  - Stir in the parsley. Sauce over the chicken, lemon wedges on the side.
keeping: Fridge, 3 days. Rewarm on low with a splash of water. Don't boil it, or the sauce splits.
leftBehind:
  cassava flour: 1/3
serveWith: [cauliflower-mash, charred-broccoli, green-salad]
