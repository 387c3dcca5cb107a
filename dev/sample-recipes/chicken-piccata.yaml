title: Chicken Piccata
author: weeknight-table
description: Thin, golden cutlets in a sharp pan sauce of lemon and capers. A dusting of cassava flour browns the chicken and gives the sauce just enough body to cling.
courses: [main]
seasons: [spring]
tags: lemon chicken, cutlets, escalopes, scaloppine, Italian, pan fried, skillet, one pan, weeknight, midweek
prep: 10
cook: 20
serves: 4
sizes: [2, 4, 6, 8]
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
  - Heat half the avocado oil in a 12-inch skillet over medium-high heat. Fry half the chicken for about 3 minutes a side, until golden and 165°F inside, and move it to a plate. Repeat with the remaining avocado oil and chicken.
  - Lower the heat to medium and stir the garlic in the pan for 20 seconds. Add the broth and capers, scrape up the browned bits and boil for about 4 minutes, until reduced by half.
  - Add the lemon juice to the pan. Turn the chicken in the sauce for 1 minute, then lift it onto plates.
  - Take the pan off the heat and {swirl in the butter a few cubes at a time|whisk in the butter a little at a time|liquid=whisk in the butter in a thin stream}, until the sauce is glossy.
  - Stir in the parsley and spoon the sauce over the chicken. Serve with the lemon wedges.
keeping: Keeps 3 days in the fridge. Rewarm over low heat with a splash of water, since boiling splits the sauce.
serveWith: [parsnip-mash, charred-broccoli, strawberry-arugula-salad]
leftBehind:
  cassava flour: half
