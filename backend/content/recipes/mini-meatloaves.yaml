title: Mini Meatloaves
author: small-forks
description: A little loaf each, with a sticky red top. They bake in half the time of a big one, and grated zucchini keeps them soft with no ~egg or breadcrumbs~. Have a jar of the ketchup made before you start.
courses: [main]
seasons: [any]
tags: meatloaf, meat loaf, mince, rissoles, American, sheet pan, traybake, comfort food, hidden vegetables, kids, kid-friendly, children, toddlers, family, picky eaters, fussy eaters
prep: 18
cook: 30
wait: 5
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
pansForEverySize: true
serving: 1 small loaf
freezable: true
portable: true
serveWith: [mashed-potatoes, dill-carrots, cauliflower-mash]
ingredients:
  - 6 oz zucchini, peeled and finely grated
  - 2 tbsp ground flaxseed
  - 2 tbsp cassava flour
  - 2 tsp onion powder
  - ½ tsp garlic powder
  - ½ tsp dried thyme
  - ¾ tsp sea salt
  - 8 tbsp homemade ketchup, divided
  - 1 ¼ lb ground beef
steps:
  - Heat the oven to 400°F and line a large rimmed baking sheet with parchment.
  - Put the zucchini, juice and all, in a big bowl. Stir in the flaxseed, cassava flour, onion powder, garlic powder, thyme, salt and a quarter of the ketchup, and leave for 5 minutes to thicken.
  - Mix in the beef with your hands, just until even. Shape one loaf per serving on the sheet, about 5 inches long and 1½ inches high.
  - Bake for 15 minutes. Spread the rest of the ketchup over the tops and bake for 12 to 15 minutes more, until the centers read 160°F.
  - Rest for 5 minutes, then lift them out of their drippings. Half a loaf, cut into fingers, is plenty for a small child.
leftBehind:
  fat from ground beef: 1/4
keeping: Good for 3 days in the fridge or 3 months in the freezer. Cold slices are good in a lunchbox, with an ice pack.
