title: Chive and Caper Salsa Verde
author: gentle-plate
description: When plain food begins to feel dull, a spoonful of this helps. It is the salty, sharp green sauce of Italy, with chives where the ~garlic~ would be.
courses: [condiment]
seasons: [spring, summer]
tags: green sauce, herb sauce, dressing, Italian, no cook
prep: 18
cook: 0
serves: 8
sizes: [4, 8, 16]
serving: about 2 tbsp
freezable: true
portable: true
makes: [salsa]
ingredients:
  - 4 anchovy fillets
  - 2 tbsp capers, drained
  - 1 bunch parsley, flat-leaf, washed and well dried
  - 1 bunch chives
  - ½ cup olive oil
  - 1 lemon, zest and juice
  - ¼ tsp black pepper
  - sea salt, to taste
steps:
  - Chop the anchovies and capers together, then mash them to a rough paste with the flat of the knife. Scrape into a bowl.
  - Finely chop the parsley leaves and tender stems. Slice the chives as thinly as you can, in one pass, so they do not bruise.
  - Add the parsley and chives to the bowl and stir in the oil, lemon zest and pepper.
  - Just before serving, stir in half the lemon juice; added early, it dulls the color. Taste, then add salt and more juice until the sauce is lively.
keeping: You can keep it for 3 days in the fridge, or for 2 months frozen in an ice cube tray. Give it time to lose its chill before serving.
